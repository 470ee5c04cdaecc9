export { parseJson, readJson, readText } from './body.ts';
export { callAsService, callAsUser, serviceClient } from './database.ts';
export { Refused } from './refused.ts';
export { requireBearer } from './secret.ts';
export { afterReply, serve } from './serve.ts';
export { appLink, setting } from './settings.ts';
