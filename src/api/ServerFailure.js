import { Refusal } from '../rules/Refusal.js';

const UNREACHABLE = 'The family server cannot be reached. Check your connection and try again.';
const BROKEN = 'The family server did not answer as expected. Try again later.';

const messageOf = (status, body) => {
  if (!status) return UNREACHABLE;
  return status >= 400 && status < 500 && typeof body?.message === 'string' ? body.message : BROKEN;
};

/** A call that failed, in words for the user. It keeps nothing of the request, so no token can leak through it. */
export class ServerFailure extends Refusal {
  constructor(status, body) {
    super(messageOf(status, body));
    this.status = status;
    this.purge = status === 403 && body?.purge === true;
    this.notMember = status === 403 && body?.notMember === true;
    this.unknownMember = status === 404 && body?.unknownMember === true;
  }
}
