export { go, goBack, useCurrentPath, useParams, useSetParams } from './go';
export { urlOf } from './urls';
