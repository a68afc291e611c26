import { setConventions } from "@companion/core/format";

/** Writes dates and numbers by the phone's locale and its 24-hour switch. */
export function followPhoneConventions(): void {
  setConventions(() => {
    const phone: typeof import("expo-localization") = require("expo-localization");
    return {
      locale: phone.getLocales()[0].languageTag,
      uses24Hours: phone.getCalendars()[0].uses24hourClock,
    };
  });
}
