/** The steps of "Create your gym". A working copy's `wizardStep` is the one to resume at, or null when done. */
export const WIZARD_STEPS = ['basics', 'gymType', 'location', 'hours', 'amenities', 'photos', 'plans'];
