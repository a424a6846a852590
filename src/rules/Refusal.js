/** An error whose message is written for the user and can be shown as it is. */
export class Refusal extends Error {
  constructor(message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.details = details;
  }
}
