import * as v from 'valibot';
import { idShape } from '../../src/rules/records.js';
import { HttpError } from './errors.js';

/** Bodies are JSON. Some clients name that type on a DELETE that has no body, so an empty one passes. */
export const acceptJson = (api) => {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parse(request, text, done) : done(null),
  );
};

/** Gives the input as the shape reads it, or answers 400 and names the field. */
export const checked = (shape, input) => {
  const { success, output, issues } = v.safeParse(shape, input, { abortEarly: true });
  if (success) return output;
  throw new HttpError(400, `${v.getDotPath(issues[0]) ?? 'request'}: ${issues[0].message.slice(0, 200)}`);
};

const PATH_IDS = v.record(v.string(), idShape);

export const requireIdsInPath = async ({ params }) => {
  checked(PATH_IDS, params);
};
