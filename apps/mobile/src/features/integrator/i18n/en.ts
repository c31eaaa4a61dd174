export const en = {
  title: 'e-Documents',
  provider: 'Mysoft',
  explanation:
    'Invoices, e-expense vouchers and dispatch notes reach the tax authority through your Mysoft account.',
  connect: 'Connect Mysoft',
  notConnected: {
    message: 'Until Mysoft is connected, you can only save a draft.',
    action: 'Connect',
  },
  company: 'Company',
  connectedAt: 'Connected on',
  accessKey: 'Access key',
  instructions:
    'Create an access key under “Erişim Anahtarı” in the Mysoft portal, and paste its two values here.',
  clientId: 'Client ID',
  clientSecret: 'Client secret',
  connectionDone: 'Mysoft connected',
  disconnection: {
    title: 'Disconnect Mysoft?',
    message: 'Until you connect again, electronic documents cannot be issued, shared or cancelled.',
    done: 'Mysoft disconnected',
  },
  errors: {
    integrator_not_connected:
      'Mysoft is not connected. A manager can connect it in Menu, under Integrations.',
    integrator_credentials_rejected: 'Mysoft did not accept the access key.',
    integrator_company_mismatch: 'This key does not cover your business’s tax ID.',
    integrator_rejected: 'Mysoft refused the request.',
    integrator_unreachable: 'Mysoft could not be reached. Try again.',
  },
};
