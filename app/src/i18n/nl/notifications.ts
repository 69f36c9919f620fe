import type { Translation } from '../translation';

export const notifications: Translation['notifications'] = {
  channels: {
    yellow: 'Gele waarschuwingen',
    orange: 'Oranje waarschuwingen',
    red: 'Rode waarschuwingen en natuurbranden',
    withdrawal: 'Ingetrokken waarschuwingen',
    connection: 'Verbinding op de achtergrond',
  },
  service: {
    title: 'Farol is actief op de achtergrond',
    body: 'Zo kunnen meldingen aankomen als de app gesloten is.',
    switch: 'Verbonden blijven',
    switchHint:
      'Voor snelle meldingen als Farol gesloten is. Toont een vaste melding.',
  },
  closedApp: {
    title: 'Als Farol gesloten is',
    ios: 'Op een iPhone komen meldingen dan laat of helemaal niet. Open Farol als er gevaar kan zijn.',
    serviceOff:
      'Meldingen komen 15 minuten tot enkele uren te laat. Zet ‘Verbonden blijven’ aan in Instellingen.',
  },
  battery: {
    title: 'Batterijbesparing kan meldingen vertragen',
    hint: 'Zet batterijoptimalisatie uit voor Farol',
  },
  levels: {
    title: 'Niveaus voor meldingen',
    footnote: 'Geldt voor alle gevolgde gebieden.',
  },
  quietHours: {
    title: 'Stille uren',
    hint: 'Alleen rode waarschuwingen en natuurbranden',
    footnote:
      'Volgens de klok van deze telefoon. Andere waarschuwingen komen na de stille uren, als ze nog gelden.',
    startTime: 'Van',
    endTime: 'Tot',
    nextDay: '{{time}} de volgende dag',
    hour: 'Uur',
    minute: 'Minuut',
    sameTime: 'Begin en einde moeten verschillen.',
  },
  status: {
    title: 'Status van meldingen',
    permission: 'Toestemming',
    allowed: 'Gegeven',
    notAllowed: 'Niet gegeven',
    registration: 'Registratie',
    registered: 'Deze telefoon is geregistreerd',
    notRegistered: 'Nog niet geregistreerd',
    lastContact: 'Laatste contact met de server',
    connected: 'Nu verbonden',
    never: 'Nog geen',
  },
  test: {
    send: 'Testmelding versturen',
    sent: 'Test verstuurd. Die hoort binnen enkele seconden aan te komen.',
    failed:
      'De test kon niet worden verstuurd. Controleer uw verbinding en probeer het over een minuut opnieuw.',
  },
  problemTitle: 'Meldingen komen niet aan',
  partialProblemTitle: 'Sommige meldingen komen niet aan',
  problem: {
    permissionMissing: 'Tik om meldingen toe te staan.',
    areasMuted: 'Ze staan uit voor al uw gebieden.',
    offline: 'Deze telefoon heeft geen verbinding.',
    serverFailure:
      'Geen contact met de server. Tik om het opnieuw te proberen.',
    channelBlocked: 'Een niveau is geblokkeerd in de telefooninstellingen.',
    levelsOff: 'De niveaus van uw gebieden staan uit in Instellingen.',
    noAreas: 'U volgt geen enkel gebied.',
  },
  reset: {
    title: 'ID opnieuw instellen',
    hint: 'Wist uw gegevens van de server',
    confirmation:
      'Dit wist uw gevolgde gebieden, uw chat en alles wat de server onder uw huidige ID bewaart. Meldingen stoppen tot u weer een gebied volgt. Opgeslagen plaatsen en instellingen blijven behouden.',
    confirm: 'Opnieuw instellen',
    done: 'U hebt een nieuwe ID',
    deletionPending:
      'Uw oude gegevens worden gewist zodra Farol de server bereikt',
  },
  appVersion: 'App-versie',
  device: 'Apparaat',
  receivedAt: 'Melding ontvangen: {{time}}',
  privacy: {
    title: 'Privacy',
    hint: 'Wat Farol bewaart en verstuurt',
    identifier: {
      title: 'Geen account',
      text: 'Farol vraagt nooit om uw naam, e-mailadres of telefoonnummer. Deze telefoon krijgt een willekeurige ID waaraan uw gegevens worden gekoppeld. Farol heeft geen reclame en houdt zelf geen gebruiksstatistieken bij.',
    },
    position: {
      title: 'Uw positie',
      text: 'Uw actuele positie blijft op deze telefoon, tenzij u die zelf deelt. Een punt voor brandmeldingen wordt afgerond op zo’n 500 m en naar de Farol-server gestuurd. Het beweegt niet met u mee.',
    },
    server: {
      title: 'Wat de server bewaart',
      text: 'Uw gevolgde gebieden, uw opgeslagen plaatsen met notities, uw taal, tijdzone en meldingsinstellingen, en welke meldingen u kreeg. Zoals elke server ziet hij uw internetadres wanneer de app verbinding maakt.',
    },
    assistant: {
      title: 'De assistent',
      text: 'Uw vragen gaan met uw gemeente naar de Farol-server en worden daar 30 dagen met de antwoorden bewaard. De server kan ze doorgeven aan een taalmodel dat de beheerder heeft gekozen. Laat namen en andere persoonlijke gegevens weg.',
    },
    thirdParties: {
      title: 'Andere bedrijven',
      text: 'Kaarten komen van Google, dat ziet welk gebied u bekijkt en technische gegevens van deze telefoon ontvangt. Routes openen in uw kaartenapp, die de bestemming krijgt. Meldingen komen rechtstreeks van de Farol-server, zonder dienst van een ander bedrijf.',
    },
    deletion: {
      title: 'Uw gegevens wissen',
      text: '‘ID opnieuw instellen’ in Instellingen wist alles wat de server onder uw ID bewaart. Opgeslagen plaatsen en instellingen komen daarna onder de nieuwe ID te staan; verwijder dus eerst plaatsen die weg moeten. Na een jaar zonder contact wist de server uw gegevens vanzelf.',
    },
  },
  detailsUnavailable: 'De details konden niet worden geladen',
  detailsUnavailableHint:
    'De situatie kan sinds deze melding veranderd zijn. Volg de aanwijzingen van de autoriteiten.',
};
