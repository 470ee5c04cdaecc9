import { centresInForce } from './domain/centres/bundled.ts';
import { directoryReplySchema, EMPTY_DIRECTORY, type RescueCentre } from './domain/rescue-centre.ts';
import { callAsService } from './http/index.ts';

let directory = EMPTY_DIRECTORY;
let refreshing: Promise<void> | undefined;

async function refresh(): Promise<void> {
  const reply = await callAsService('rescue_directory', { known_version: directory.version });
  directory = directoryReplySchema.parse(reply).update ?? directory;
}

/** Never fails, since an SOS mail must not wait for the directory. Messages sent together share one query. */
export async function loadCentres(): Promise<RescueCentre[]> {
  refreshing ??= refresh()
    .catch((cause) => console.error('The rescue directory could not be refreshed.', cause))
    .finally(() => (refreshing = undefined));
  await refreshing;
  return centresInForce(directory);
}
