// Accounts, gym transfers and place search.
export function buildAccountRows(data) {
  const asGuest = { caller: null, isOpenToAnyUser: true };
  const asMember = { caller: data.member, isOpenToAnyUser: true };
  const transferRow = { caller: data.newcomer, isOpenToAnyUser: true, input: { code: data.transferCode } };
  return {
    getCapabilities: asGuest,
    requestPhoneCode: { ...asGuest, input: { phone: '+12025550199' }, optionalInput: { language: 'de' } },
    verifyPhoneCode: { ...asGuest, input: data.signInCode },
    searchPlaces: { ...asGuest, input: { text: 'Austin' }, optionalInput: { countryCode: 'US' } },
    describePoint: { ...asGuest, input: { lat: 30.27, lng: -97.74 } },

    createProfile: {
      caller: data.userWithoutProfile,
      isOpenToAnyUser: true,
      input: { displayName: 'Noor', language: 'ar', role: 'member' },
    },
    becomeOwner: asMember,
    syncProfile: asMember,
    setProfilePhoto: { ...asMember, input: { imageBase64: data.imageBase64 } },
    linkPhone: { ...asMember, input: data.linkCode },
    exportMyData: asMember,
    previewAccountDeletion: asMember,
    deleteAccount: { caller: data.leaver, isOpenToAnyUser: true },

    offerGymTransfer: {},
    getGymTransfer: {},
    cancelGymTransfer: {},
    previewGymTransfer: transferRow,
    acceptGymTransfer: transferRow,
  };
}
