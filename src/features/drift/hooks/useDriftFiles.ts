import { driftKmz, KMZ_TYPE } from '@domain/drift-kmz';
import type { DriftDetail } from '@domain/drift-share';
import { driftFileName, driftTitle } from '@domain/drift-words';
import { readerFormat } from '@domain/reader-format';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { deviceTimeZone } from '@/shared/device/locale';
import { shareFile } from '@/shared/device/sharing';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { warn } from '@/shared/warn';

import { driftGif, driftStill } from '../service/pictures';

const FILE_TYPES = {
  png: { mimeType: 'image/png', uti: 'public.png' },
  gif: { mimeType: 'image/gif', uti: 'com.compuserve.gif' },
  kmz: { mimeType: KMZ_TYPE, uti: 'com.google.earth.kmz' },
};
export type FileKind = keyof typeof FILE_TYPES;
export const FILE_KINDS = Object.keys(FILE_TYPES) as FileKind[];

/** Asks the screen to lay out a poster round this picture, and to capture it. */
export interface PosterOrder {
  picture: string;
  resolve: (png: Promise<Uint8Array>) => void;
  reject: (error: Error) => void;
}

interface DriftFiles {
  share: (kind: FileKind) => void;
  stop: () => void;
  making?: FileKind;
  /** How much of the GIF is made, from 0 to 1. */
  progress: number;
  poster?: PosterOrder;
  failed: boolean;
}

export function useDriftFiles(drift: DriftDetail): DriftFiles {
  const language = useLanguage();
  const [progress, setProgress] = useState(0);
  const [poster, setPoster] = useState<PosterOrder>();
  const work = useRef<AbortController>(null);
  // Encoding takes seconds on a phone. Abort on blur, so that the share sheet never opens over an SOS alert.
  useFocusEffect(useCallback(() => () => work.current?.abort(), []));

  async function make(kind: FileKind, signal: AbortSignal): Promise<Uint8Array | null> {
    const format = readerFormat(language, deviceTimeZone());
    if (kind === 'kmz') return driftKmz(drift, format, drift.notes[0]?.message);
    if (kind === 'gif') return driftGif(drift, format, { signal, onProgress: setProgress });
    const picture = await driftStill(drift, format);
    return new Promise<Uint8Array>((resolve, reject) => setPoster({ picture, resolve, reject }));
  }

  const sharing = useMutation({
    async mutationFn(kind: FileKind) {
      work.current?.abort();
      work.current = new AbortController();
      const { signal } = work.current;
      const bytes = await make(kind, signal);
      if (!bytes || signal.aborted) return;
      const title = driftTitle(drift, language);
      await shareFile({ name: driftFileName(drift, kind), bytes, title, ...FILE_TYPES[kind] });
    },
    onError: warn('Could not share the drift'),
    onSettled() {
      setProgress(0);
      setPoster(undefined);
    },
  });

  return {
    share: sharing.mutate,
    stop: () => work.current?.abort(),
    making: sharing.isPending ? sharing.variables : undefined,
    progress,
    poster,
    failed: sharing.isError,
  };
}
