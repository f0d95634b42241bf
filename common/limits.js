export const limits = {
  bodyBytes: 100_000,
  bodyDepth: 8,
  name: 100,
  label: 200,
  message: 500,
  comment: 2000,
  page: 20,
  fixesPerBatch: 500,

  codeDigits: 6,
  codeMinutes: 5,
  codeTries: 5,
  codeResendSeconds: 30,
  codesPerHour: 5,

  quoteMinutes: 10,
  searchSeconds: 120,
  scheduleMinMinutes: 30,
  scheduleMaxDays: 30,
  returnMaxDays: 30,
  scheduledRides: 10,
  cityKm: 60,
  stops: 10,
  hireHours: 24,
  otpDigits: 4,
  otpTries: 5,

  pollSeconds: 5,
  staleSeconds: 30,
  slowCallSeconds: 15,

  trustedContacts: 5,
  savedPlaces: 20,
  passengers: 9,
  rooms: 5,
  nights: 30,
  minimumWithdrawal: 500_00
};
