/** India's one number for police, ambulance and fire. */
export const EMERGENCY_NUMBER = "112";
