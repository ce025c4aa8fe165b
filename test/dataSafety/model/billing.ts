// The model's time and charge rules, with no code from src/. null means that an edit is refused.
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export function floorToSecond(time) {
  return time - (time % 1000);
}

function floorToMinute(time) {
  return time - (time % MINUTE_MS);
}

function getPlayedMs({ startedAt, endedAt, pausedMs }) {
  return endedAt - startedAt - pausedMs;
}

function getShownPausedMinutes(session) {
  return Math.round(session.pausedMs / MINUTE_MS);
}

function editPause(session, pausedMinutes = getShownPausedMinutes(session)) {
  if (pausedMinutes === getShownPausedMinutes(session)) {
    return session;
  }
  const edited = { ...session, pausedMs: pausedMinutes * MINUTE_MS };
  return getPlayedMs(edited) > 0 ? edited : null;
}

function editTimes(session, { startShiftMs, endShiftMs, pausedMinutes, currentTime }) {
  if (startShiftMs === 0 && endShiftMs === 0) {
    return editPause(session, pausedMinutes);
  }
  const edited = {
    ...session,
    startedAt: floorToMinute(session.startedAt + startShiftMs),
    endedAt: floorToMinute(session.endedAt + endShiftMs),
    pausedMs: (pausedMinutes ?? getShownPausedMinutes(session)) * MINUTE_MS,
  };
  const isRefused =
    (startShiftMs !== 0 && edited.startedAt > currentTime) ||
    (endShiftMs !== 0 && edited.endedAt > currentTime) ||
    edited.endedAt - edited.startedAt > DAY_MS ||
    getPlayedMs(edited) <= 0;
  return isRefused ? null : edited;
}

/** Returns the startedAt and pausedMs of a session that keeps running. */
export function editStart(session, { startShiftMs, pausedMinutes, currentTime }) {
  const endedAt = session.pausedAt ?? floorToSecond(currentTime);
  if (startShiftMs === 0) {
    const edited = editPause({ ...session, endedAt }, pausedMinutes);
    return edited && { startedAt: edited.startedAt, pausedMs: edited.pausedMs };
  }
  const startedAt = floorToMinute(session.startedAt + startShiftMs);
  const pausedMs = (pausedMinutes ?? getShownPausedMinutes(session)) * MINUTE_MS;
  const hasPause = pausedMs > 0 || session.pausedAt !== null;
  const isRefused =
    startedAt > currentTime ||
    endedAt - startedAt > DAY_MS ||
    (hasPause && getPlayedMs({ startedAt, endedAt, pausedMs }) <= 0);
  return isRefused ? null : { startedAt, pausedMs };
}

export function getStopTime({ startedAt, pausedAt, pausedMs }, currentTime) {
  return Math.max(pausedAt ?? floorToSecond(currentTime), startedAt + Math.max(pausedMs, 1000));
}

/** Returns the session with the input's edits and its new charge. */
export function billSession(session, input) {
  const edited = editTimes(session, input);
  if (!edited) {
    return null;
  }
  const { roundingMinutes, rateMinor } = edited;
  const playedMs = getPlayedMs(edited);
  const roundedMinutes =
    Math.ceil(Math.ceil(playedMs / MINUTE_MS) / roundingMinutes) * roundingMinutes;
  const billedMinutes = playedMs < MINUTE_MS ? 1 : roundedMinutes;
  const chargeMinor = Math.floor((billedMinutes * rateMinor + 30) / 60);
  const { adjustmentMinor = session.adjustmentMinor, playerName } = input;
  return chargeMinor + adjustmentMinor < 0
    ? null
    : { ...edited, billedMinutes, chargeMinor, adjustmentMinor, playerName };
}
