import {
  type Directory,
  directoryReplySchema,
  directorySchema,
  EMPTY_DIRECTORY,
} from '@domain/rescue-centre';

import { parseJson } from '@/shared/parse-json';
import { server } from '@/shared/supabase/client';
import { warn } from '@/shared/warn';

import { keepCopy, readKeptCopy } from './kept-copy';

export function keptDirectory(): Directory {
  try {
    return parseJson(readKeptCopy(), directorySchema) ?? EMPTY_DIRECTORY;
  } catch (cause) {
    warn('The kept rescue directory could not be read.')(cause);
    return EMPTY_DIRECTORY;
  }
}

export async function refreshDirectory(known: Directory): Promise<Directory> {
  const { update } = await server.rpc(
    'rescue_directory',
    { known_version: known.version },
    directoryReplySchema,
  );
  try {
    if (update) keepCopy(JSON.stringify(update));
  } catch (cause) {
    warn('The rescue directory could not be kept.')(cause);
  }
  return update ?? known;
}
