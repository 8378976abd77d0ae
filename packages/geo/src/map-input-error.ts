/** A map or address file that cannot be used. The message is written for the operator. */
export class MapInputError extends Error {
  override name = 'MapInputError';
}
