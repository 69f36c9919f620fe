/* eslint-env node */
// Gradle and Xcode run this before they bundle a release build.
const serverUrl = process.env.FAROL_SERVER_URL ?? '';

if (!/^https:\/\//i.test(serverUrl.trim()) || !URL.canParse(serverUrl)) {
  console.error(
    `error: a release build requires FAROL_SERVER_URL to be the https:// address of the Farol server, received "${serverUrl}". See docs/building-for-a-phone.md.`,
  );
  process.exitCode = 1;
}
