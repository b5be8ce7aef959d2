import { nanoid } from 'nanoid/non-secure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  isFinishUnseen,
  newerSession,
  reduceSession,
  type Session,
  type SessionCommand,
  type SessionPlan,
} from '@/models/session';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Notifier, Permission } from './notifier';
import { createQueue } from './queue';
import { messageOf } from './refusal';
import { matchAlert, matchCountdown, type AlertProblem } from './sessionAlerts';
import { parseSession, readSession, writeSession } from './sessionTable';

const SETTLE: SessionCommand = { type: 'settle' };

/** The session as widgets hold it. Their buttons can change it without the app's JavaScript. */
export interface OutsideSession {
  /** What a button last stored, under a key of its own. Anything but a session counts as none. */
  read(): Promise<unknown>;
  /** Stores the app's copy under another key, and redraws. May be called with nothing changed. */
  publish(session: Session | null): Promise<void>;
}

export interface SessionState {
  /** False until a first pass has succeeded or failed. */
  isLoaded: boolean;
  /** The latest, as SQLite holds it. It stays after it is finished or cancelled. */
  session: Session | null;
  /** Why the last pass could not read or store it, in words for the user. */
  failure: string | null;
  alertProblem: AlertProblem | null;
  isAskingPermission: boolean;
}

/** The one place where the session changes. It needs no React. */
export interface SessionRunner {
  state: StoreApi<SessionState>;
  /** Resolves once all outside the app matches. Rejects if the session could not be stored. */
  send(command: SessionCommand): Promise<void>;
  /** Sends a start with a new id. */
  start(plan: SessionPlan, replacesId?: string): Promise<void>;
  /** Catches up with the clock and with outside buttons. Never rejects. */
  sync(): Promise<void>;
  /** Gives a finished session to its first caller only, in this launch or any other. */
  claimFinish(): Promise<Session | null>;
  /** Waits outside the queue, so commands go on while the prompt is up. Never rejects. */
  askPermission(): Promise<Permission>;
}

export function createSessionRunner(
  database: Database,
  {
    clock,
    notifier,
    outsideSession,
  }: { clock: Clock; notifier: Notifier; outsideSession?: OutsideSession },
): SessionRunner {
  const enqueue = createQueue();
  const state = createStore<SessionState>(() => ({
    isLoaded: false,
    session: null,
    failure: null,
    alertProblem: null,
    isAskingPermission: false,
  }));

  /** `own` itself, unless a button has changed the session since. */
  async function lookOutside(own: Session | null): Promise<Session | null> {
    const newer = newerSession(own, parseSession(await outsideSession?.read()));
    return shallow(newer, own) ? own : newer;
  }

  async function spread(session: Session | null): Promise<void> {
    state.setState((last) => ({
      isLoaded: true,
      failure: null,
      session: shallow(last.session, session) ? last.session : session,
    }));
    // None of the three may stop another, and the next pass tries each again.
    const [, alert] = await Promise.allSettled([
      outsideSession?.publish(session),
      matchAlert(notifier, session, clock()),
      matchCountdown(notifier, session),
    ]);
    state.setState({ alertProblem: alert.status === 'fulfilled' ? alert.value : 'failed' });
  }

  async function pass(command: SessionCommand): Promise<void> {
    const stored = await readSession(database);
    const session = reduceSession(await lookOutside(stored), command, clock());
    if (session && session !== stored) await writeSession(database, session);
    await spread(session);

    const latest = await lookOutside(session);
    if (latest === session) return;
    // A tap that tied never saw the command's result, so the command follows it.
    await pass(latest?.revision === session?.revision ? command : SETTLE);
  }

  function run(command: SessionCommand): Promise<void> {
    return pass(command).catch((error: unknown) => {
      const failure = messageOf(error, 'Your session could not be read or saved.');
      state.setState({ isLoaded: true, failure });
      throw error;
    });
  }

  async function claimFinish(): Promise<Session | null> {
    const { session } = state.getState();
    if (!isFinishUnseen(session)) return null;
    // A pass can fail after it has stored the mark, so the state decides and the error does not.
    await run({ type: 'markSeen', id: session.id }).catch(() => undefined);
    const marked = state.getState().session;
    return marked?.id === session.id && marked.alertSeen ? marked : null;
  }

  const send: SessionRunner['send'] = (command) => enqueue(() => run(command));
  const sync: SessionRunner['sync'] = () => send(SETTLE).catch(() => undefined);

  return {
    state,
    send,
    sync,
    start: (plan, replacesId) => send({ type: 'start', id: nanoid(), plan, replacesId }),
    claimFinish: () => enqueue(claimFinish),
    async askPermission() {
      state.setState({ isAskingPermission: true });
      const permission = await notifier.requestPermission().catch((): Permission => 'denied');
      await sync();
      state.setState({ isAskingPermission: false });
      return permission;
    },
  };
}
