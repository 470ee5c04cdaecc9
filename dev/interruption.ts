const controller = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => controller.abort());

/** Aborted by Ctrl-C. A script that imports this stays alive to stop what it has started. */
export const interruption = controller.signal;
