// Invented customers with varied habits. simulateCustomer() describes the fields of a profile.
import { addDays } from '../../../functions/domain/calendar.js';
import { normalizeSearchText } from '../../../functions/domain/searchText.js';

const FIRST_NAMES =
  `Aaliyah Aarav Adrián Aiko Alicia Andre Anika Beatriz Ben Brooke Caleb Carmen Chloé Dante Darius
  Diego Elena Eli Emeka Farah Felix Gabriela Grace Hana Hassan Imani Isaac Jada Jamal Jonas Julia Kai Keisha Leila
  Liam Łukasz Marcus Maya Mei Miguel Nadia Nikhil Olivia Omar Paloma Quinn Rafael Rosa Sam Sofía Tariq Tessa Thuy
  Uma Victor Wren Yara Yusuf Zoë`.split(/\s+/);

const LAST_NAMES =
  `Abbott Adeyemi Alvarez Bailey Becker Bishop Castillo Chen Cohen Delgado Dubois Ellis Fischer Flores
  García Gupta Haddad Harper Hughes Ibrahim Iyer Jensen Johnson Khan Kim Larsen Lopez Mendoza Mitchell Moreau Müller
  Nakamura Nguyen Novak O'Brien Ortiz Park Peña Quintero Rahman Rossi Russell Santos Shah Silva Sullivan Tanaka
  Thompson Torres Vargas Washington Webb Yilmaz Young Zhang`.split(/\s+/);

const PLAN_HABITS = [
  { weight: 8, planKey: 'monthly', renewalProbability: 0.92 },
  { weight: 4, planKey: 'annual', renewalProbability: 0.8 },
  { weight: 3, planKey: 'quarterly', renewalProbability: 0.8 },
  { weight: 2, planKey: 'student', renewalProbability: 0.85 },
  { weight: 2, planKey: 'pack', renewalProbability: 0.7 },
  { weight: 1, planKey: 'dayPass', renewalProbability: 0 },
  { weight: 1, planKey: 'trial', renewalProbability: 0 },
].flatMap(({ weight, ...habit }) => Array(weight).fill(habit));

const USUAL_HOURS = [6, 6, 7, 7, 7, 8, 9, 10, 11, 12, 12, 13, 15, 16, 17, 17, 18, 18, 18, 19, 20];
const INTEREST_TAGS = ['Powerlifting', 'Personal training', 'Referral'];
const NOTES = [
  'Training for a first meet in the spring.',
  'Works shifts, so visit times vary.',
  'Recovering from a shoulder injury. No overhead work yet.',
  'Rents locker 14.',
];

// Numbers from 555-0100 to 555-0199 are reserved for fiction in every area code.
const AREA_CODES = ['512', '737', '210'];

function getFictionalPhone(index) {
  return `+1${AREA_CODES[Math.floor(index / 100)]}55501${String(index % 100).padStart(2, '0')}`;
}

/** Returns contact details for the customer at `index`, which is below 200. */
export function generateContact(name, index, random) {
  const hasEmergencyContact = random.nextBoolean(0.4);
  return {
    phone: random.nextBoolean(0.93) ? getFictionalPhone(index) : null,
    email: random.nextBoolean(0.85) ? `${normalizeSearchText(name).replaceAll(' ', '.')}@example.com` : null,
    birthDate: random.nextBoolean(0.6) ? addDays('1968-01-01', random.nextInteger(0, 13500)) : null,
    emergencyName: hasEmergencyContact ? `${random.selectItem(FIRST_NAMES)} ${name.split(' ').at(-1)}` : null,
    emergencyPhone: hasEmergencyContact ? getFictionalPhone(200 + (index % 100)) : null,
    marketingConsent: random.nextBoolean(0.65),
  };
}

function generateProfile(name, random) {
  const habit = random.selectItem(PLAN_HABITS);
  const usualHour = random.selectItem(USUAL_HOURS);
  const tags = [
    usualHour < 8 && 'Mornings',
    habit.planKey === 'student' && 'Student',
    random.nextBoolean(0.25) && random.selectItem(INTEREST_TAGS),
  ];
  return {
    ...habit,
    details: {
      name,
      tags: tags.filter(Boolean),
      notes: random.nextBoolean(0.1) ? random.selectItem(NOTES) : '',
    },
    // The smaller of two draws makes recent joiners more common, as in a growing gym.
    joinedDaysAgo: Math.min(random.nextInteger(1, 380), random.nextInteger(1, 600)),
    visitsPerWeek: habit.planKey === 'dayPass' ? 7 : random.selectItem([0.5, 1, 1.5, 2, 2, 3]),
    usualHour,
    hasIncidents: true,
  };
}

export function generateProfiles(count, random) {
  const names = new Set();
  while (names.size < count) names.add(`${random.selectItem(FIRST_NAMES)} ${random.selectItem(LAST_NAMES)}`);
  return [...names].map((name) => generateProfile(name, random));
}
