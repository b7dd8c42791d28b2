/** The Auth emulator accepts unsigned JSON claims in place of Apple's identity token. */
export const appleSignIn = {
  requestCredential: async () => ({
    idToken: JSON.stringify({
      sub: 'preview-apple-user',
      email: 'avery.quinn@privaterelay.example.com',
      email_verified: true,
    }),
    rawNonce: 'preview-nonce',
    displayName: 'Avery Quinn',
    authorization: {code: 'preview-code'},
  }),
};
