// The report rules in plain JavaScript, with no code from src/. Times are multiples of SLOT_MS.
export const SLOT_MS = 15 * 60_000;

function sumValues(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

function divideHalfUp(numerator, denominator) {
  return denominator === 0 ? null : Math.floor((2 * numerator + denominator) / (2 * denominator));
}

function getLocalTime(day, dayOffset, timeOfDay = '00:00') {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return new Date(year, month - 1, date + dayOffset, hours, minutes).getTime();
}

/** The start time of every slot in which the club is open. */
function listOpenSlots(days, openingHours) {
  const isSet = Object.values(openingHours).some(Boolean);
  const slots = new Set();
  for (const day of days) {
    const weekday = new Date(getLocalTime(day, 0)).getDay();
    const hours = isSet ? openingHours[weekday] : { open: '00:00', close: '00:00' };
    if (hours) {
      const closesAt = getLocalTime(day, hours.close <= hours.open ? 1 : 0, hours.close);
      for (let slot = getLocalTime(day, 0, hours.open); slot < closesAt; slot += SLOT_MS) {
        slots.add(slot);
      }
    }
  }
  return [...slots];
}

function sumRevenue(sessions) {
  return sumValues(sessions, (session) => session.chargeMinor + session.adjustmentMinor);
}

function sumMinutes(sessions) {
  return sumValues(sessions, (session) => session.billedMinutes);
}

function calculateUtilisation({ tables, openingHours, days }, finishedSessions, rangeSessions) {
  const openSlots = listOpenSlots(days, openingHours);
  const rows = tables
    .map((table) => {
      const slotCount = sumValues(
        finishedSessions.filter((session) => session.tableId === table.id),
        ({ startedAt, endedAt }) =>
          openSlots.filter((slot) => startedAt <= slot && slot < endedAt).length,
      );
      return { ...table, slotCount: Math.min(slotCount, openSlots.length) };
    })
    .filter(
      (row) =>
        (!row.retired && Date.parse(row.createdAt) < getLocalTime(days.at(-1), 1)) ||
        rangeSessions.some((session) => session.tableId === row.id) ||
        row.slotCount > 0,
    );
  const activeRows = rows.filter((row) => !row.retired);
  return {
    tables: [...activeRows, ...rows.filter((row) => row.retired)].map(({ id, slotCount }) => ({
      id,
      utilisationPercent: divideHalfUp(100 * slotCount, openSlots.length),
    })),
    overallUtilisationPercent: divideHalfUp(
      100 * sumValues(activeRows, (row) => row.slotCount),
      openSlots.length * activeRows.length,
    ),
  };
}

/** `club.days` lists every day of the range as 'yyyy-MM-dd'. */
export function calculateReferenceReport(club) {
  const finishedSessions = club.sessions.filter((session) => session.status !== 'running');
  const sessionsByDay = club.days.map((day) =>
    finishedSessions.filter(
      ({ startedAt }) => getLocalTime(day, 0) <= startedAt && startedAt < getLocalTime(day, 1),
    ),
  );
  const sessions = sessionsByDay.flat();
  const snookerSessions = sessions.filter((session) => session.tableType === 'snooker');
  return {
    sessionCount: sessions.length,
    revenueMinor: sumRevenue(sessions),
    paidMinor: sumRevenue(sessions.filter((session) => session.status === 'paid')),
    owedMinor: sumRevenue(sessions.filter((session) => session.status === 'owed')),
    averageMinutes: divideHalfUp(sumMinutes(sessions), sessions.length),
    snookerRevenuePercent: divideHalfUp(100 * sumRevenue(snookerSessions), sumRevenue(sessions)),
    snookerMinutesPercent: divideHalfUp(100 * sumMinutes(snookerSessions), sumMinutes(sessions)),
    days: club.days.map((day, index) => ({ day, revenueMinor: sumRevenue(sessionsByDay[index]) })),
    ...calculateUtilisation(club, finishedSessions, sessions),
  };
}
