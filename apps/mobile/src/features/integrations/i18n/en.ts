export const en = {
  title: 'Integrations',
  connected: 'Connected',
  notConnected: 'Not connected',
  checkAndConnect: 'Check and connect',
  replace: 'Replace account',
  disconnect: 'Disconnect',
  secretHint: 'Stored encrypted on the server and never shown again.',
  sms: {
    title: 'SMS account',
    providers: 'Verimor, GoldMesaj',
    explanation:
      'Codes go out from Miyar’s account. Connect your own, and customers see your business as the sender.',
    connect: 'Connect SMS account',
    connectionDone: 'SMS account connected',
    provider: 'Provider',
    username: 'Username',
    password: 'API password',
    senderName: 'Sender name',
    senderNameHint: 'The name that your provider has approved, up to 11 characters.',
    approvedNames: 'This name is not approved. Use one of: {{names}}',
    allowListHint:
      'First add this address to the allowed IP addresses in Verimor’s panel (OİM), under “SMS Ayarlarım”.',
    serverAddress: 'Server IP',
    balance: 'Balance',
    credits_one: '{{number}} credit',
    credits_other: '{{number}} credits',
    lowCredit: 'Buy credits from your provider. Without them, customers get no codes.',
    test: 'Send me a test message',
    testSent: 'Test message sent to {{phone}}',
    disconnection: {
      title: 'Disconnect the SMS account?',
      message:
        'Its username and password are deleted, and codes go out from Miyar’s account again.',
      done: 'SMS account disconnected',
    },
  },
  errors: {
    sms_not_connected: 'No SMS account is connected. Connect one under Integrations.',
    sms_credentials_rejected:
      'The SMS provider rejected the username or API password. Check them in its panel and enter them again under Integrations.',
    sms_ip_not_allowed:
      'The SMS account does not allow Miyar’s server. Add the server IP shown under Integrations in the provider’s panel.',
    sms_credit_insufficient:
      'The SMS account has run out of credits. Buy more from the provider, then try again.',
    sms_sender_rejected:
      'The sender name is not approved. Have the SMS provider approve it, or enter an approved name under Integrations.',
    sms_phone_rejected: 'The SMS provider cannot send to this number. Check the number.',
    sms_message_rejected:
      'The SMS provider refused the message. Try again, and call the provider if it happens again.',
    sms_provider_busy: 'The SMS provider is limiting requests. Wait a minute and try again.',
    sms_provider_unreachable: 'The SMS provider is not answering. Try again in a few minutes.',
    sms_provider_failed:
      'The SMS provider refused the request. Check the account’s status, password and balance in its panel.',
  },
};
