/**
 * A message was not taken: `refused` by the gateway, or lost on the way to it. It holds none of the
 * gateway's own words, which often quote the address.
 */
export class GatewayFailure extends Error {
  name = "GatewayFailure";

  constructor(message, { refused = false } = {}) {
    super(message);
    this.refused = refused;
  }
}
