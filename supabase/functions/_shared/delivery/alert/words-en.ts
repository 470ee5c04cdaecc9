import type { CloseReason } from '../../domain/alert.ts';

const reasons: Record<CloseReason, string> = {
  rescued: 'rescued',
  false_alarm: 'false alarm',
  handed_over: 'handed over to the official rescue centre',
  duplicate: 'duplicate of another alert',
  search_ended: 'search ended',
  other: 'other reason',
};

/** `team` is the rescue team, with the operator if known. */
export const en = {
  sosFrom: (who: string): string => `SOS from ${who}`,
  sosNearby: 'SOS near you',
  yourSos: 'Your SOS',
  yourReport: 'Your report',
  danger: { person: 'Person in danger', vessel: 'Vessel in danger' },
  nearYou: 'near you',
  someone: 'a mariner',
  team: 'The rescue team',
  reasons,

  titles: {
    received: 'received by the server',
    located: 'position received',
    unanswered: 'nobody has acknowledged yet',
    acknowledged: 'the rescue team has it',
    cancelled: 'cancelled',
    closed: (reason: string): string => `closed by the rescue team (${reason})`,
    reopened: 'reopened',
    anotherOpen: 'another SOS is still open',
  },

  needsHelp: (who: string): string => `${who} is asking for help at sea.`,
  vesselNeedsHelp: 'A vessel within 20 NM is asking for help.',
  dangerNearby: 'Someone has reported danger within 20 NM of you.',
  reportedBy: (who: string): string => `${who} has reported someone in danger.`,
  notYetAcknowledged: 'The rescue team has not acknowledged it yet. Call on VHF 16 if you can.',
  callNow: 'Nobody has acknowledged yet: call now.',
  acknowledgeNow: 'This mail repeats every 2 minutes until an operator acknowledges.',
  acknowledged: (team: string): string => `${team} has seen the alert. It is still open.`,
  saysSafe: (who: string): string => `${who} pressed “I’m safe” and cancelled the SOS.`,
  noLongerNeeded: 'Whoever sent it has cancelled it.',
  youCancelled: 'Everyone who was told is being told that you cancelled it.',
  anotherOpen: 'This SOS has ended, but another from the same person is still open.',
  closed: (team: string, reason: string): string => `${team} closed the alert: ${reason}.`,
  closedIsNotSafe: 'This does not mean that everyone is safe.',
  stillNeedHelp: 'If you still need help, say so in the app or call on VHF 16.',
  reopened: 'The rescue team has reopened the alert. Help is still needed.',

  testFrom: (who: string): string => `${who} is testing their SOS`,
  testMeaning: 'This is only a test: nobody is in danger, and nobody has been mobilised.',
  ownTest: 'Your test reached this phone',

  labels: {
    raised: 'Raised',
    received: 'Received',
    ended: 'Ended',
    vessel: 'Vessel',
    aboard: 'People aboard',
    phone: 'Phone',
    note: 'Note',
    teamNote: 'Note from the rescue team',
    open: 'Open the alert',
    console: 'Open the console',
  },
};

export type AlertWords = typeof en;
