export const notifications = {
  channels: {
    yellow: 'Yellow warnings',
    orange: 'Orange warnings',
    red: 'Red warnings and wildfires',
    withdrawal: 'Withdrawn warnings',
    connection: 'Background connection',
  },
  service: {
    title: 'Farol is running in the background',
    body: 'This lets alerts arrive while the app is closed.',
    switch: 'Stay connected',
    switchHint:
      'For prompt alerts when Farol is closed. Shows a permanent notification.',
  },
  closedApp: {
    title: 'When Farol is closed',
    ios: 'On an iPhone, alerts then arrive late or not at all. Open Farol to check when there may be danger.',
    serviceOff:
      'Alerts arrive 15 minutes to several hours late. Turn on “Stay connected” in Settings.',
  },
  battery: {
    title: 'Battery saving can delay alerts',
    hint: 'Turn off battery optimisation for Farol',
  },
  levels: {
    title: 'Levels to notify',
    footnote: 'Applies to all watched areas.',
  },
  quietHours: {
    title: 'Quiet hours',
    hint: 'Only red warnings and wildfires',
    footnote:
      'By this phone’s clock. Other warnings arrive when quiet hours end, if they still apply.',
    startTime: 'From',
    endTime: 'Until',
    nextDay: '{{time}} the next day',
    hour: 'Hour',
    minute: 'Minute',
    sameTime: 'The start and the end must differ.',
  },
  status: {
    title: 'Alert status',
    permission: 'Permission',
    allowed: 'Allowed',
    notAllowed: 'Not allowed',
    registration: 'Registration',
    registered: 'This phone is registered',
    notRegistered: 'Not registered yet',
    lastContact: 'Last contact with the server',
    connected: 'Connected now',
    never: 'None yet',
  },
  test: {
    send: 'Send a test notification',
    sent: 'Test sent. It should arrive in a few seconds.',
    failed:
      'The test could not be sent. Check your connection and try again in a minute.',
  },
  problemTitle: 'Alerts cannot arrive',
  partialProblemTitle: 'Some alerts cannot arrive',
  problem: {
    permissionMissing: 'Tap to allow notifications.',
    areasMuted: 'Notifications are off for all your areas.',
    offline: 'This phone has no connection.',
    serverFailure: 'No contact with the server. Tap to try again.',
    channelBlocked: 'A level is blocked in the phone’s settings.',
    levelsOff: 'The levels that your areas use are turned off in Settings.',
    noAreas: 'You are not watching any area.',
  },
  reset: {
    title: 'Reset identifier',
    hint: 'Deletes your data from the server',
    confirmation:
      'This deletes your watched areas and your chat, and everything that the server holds under your current identifier. Alerts stop until you watch an area again. Saved places and settings stay.',
    confirm: 'Reset',
    done: 'You have a new identifier',
    deletionPending:
      'Your old data will be deleted once Farol reaches its server',
  },
  appVersion: 'App version',
  device: 'Device',
  receivedAt: 'Notification received: {{time}}',
  privacy: {
    title: 'Privacy',
    hint: 'What Farol stores and sends',
    identifier: {
      title: 'No account',
      text: 'Farol never asks for your name, email address or phone number. It gives this phone a random identifier and links your data to that. It has no advertising and no analytics of its own.',
    },
    position: {
      title: 'Your position',
      text: 'Your live position stays on this phone, unless you share it yourself. If you set a point for fire alerts, it is rounded to about 500 m and sent to the Farol server. It does not follow you.',
    },
    server: {
      title: 'What the server stores',
      text: 'Your watched areas, your saved places with their notes, your language, time zone and alert settings, and which notifications you were sent. Like any server, it sees your internet address when the app connects.',
    },
    assistant: {
      title: 'The assistant',
      text: 'Your questions go to the Farol server with your municipality, and are stored there with the answers for 30 days. The server may pass them to a language model that its operator has chosen. Leave out names and other personal details.',
    },
    thirdParties: {
      title: 'Other companies',
      text: 'Maps come from Google, which sees the area that you look at and technical details of this phone. Directions open in your maps app, which receives the destination. Notifications come straight from the Farol server, through no other company’s service.',
    },
    deletion: {
      title: 'Deleting your data',
      text: '“Reset identifier” in Settings deletes everything that the server holds under your identifier. Your saved places and settings are then stored under the new one, so delete any places first that you want removed. After a year without contact, the server deletes your data by itself.',
    },
  },
  detailsUnavailable: 'The details could not be loaded',
  detailsUnavailableHint:
    'The situation may have changed since this notification. Follow the instructions of the authorities.',
};
