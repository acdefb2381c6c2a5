/** The system's zone. As on Hermes, `Date` stays in the one that the process started in. */
const { DateTimeFormat } = Intl;
const HOME = process.env.TZ;

let timeZone = HOME;

Intl.DateTimeFormat = function (locales, options) {
  return new DateTimeFormat(locales, { timeZone, ...options });
};

module.exports = {
  localization: { getCalendars: () => [{ timeZone, uses24hourClock: false, firstWeekday: 1 }] },
  /** Without a name, goes back home. */
  travelTo(name = HOME) {
    timeZone = name;
  },
};
