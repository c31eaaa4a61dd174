export const en = {
  errors: {
    sanctions_unavailable: 'No sanctions list is loaded, so nothing was searched. Contact support.',
    screening_decision_required: 'Confirm or dismiss the possible sanctions match before sealing.',
  },
};
