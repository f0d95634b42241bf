/** One word for where a booking stands: its status, or what it waits for. */
export const stateOf = ({ status, waitingFor }) => waitingFor ?? status;

export const stateTones = {
  confirmation: "warning",
  payment: "warning",
  cancellation: "warning",
  confirmed: "success",
  cancelled: "muted",
  failed: "danger"
};
