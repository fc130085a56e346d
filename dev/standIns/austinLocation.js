// A location service that places the user among the demo gyms, wherever they really are.
export const DOWNTOWN_AUSTIN = { lat: 30.2672, lng: -97.7431 };

export default {
  getPosition: async () => ({ status: 'granted', position: DOWNTOWN_AUSTIN }),
};
