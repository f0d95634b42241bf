export const SosButton = () => null;
export const TripActions = () => null;
export const PastRideHelp = () => null;
