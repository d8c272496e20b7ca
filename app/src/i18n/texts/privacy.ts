// These texts are promises to the user. Whoever adds a request, a log line or a permission must check them again.
const en = {
  privacy: {
    title: 'Privacy',
    phone: {
      title: 'Your work stays on this phone',
      text: 'Jobs, LMRAs, names, photos, notes and searches are never sent to us. They leave only in a PDF, export, hand-over or backup that you share, and in an iPhone’s own backup. There is no account, and Turmlog has no advertising and does not track how you use it.',
    },
    signatures: {
      title: 'Names and signatures',
      text: 'Turmlog sends names and signatures nowhere. They are saved with their job on this phone, and they are in the PDFs, backups and hand-overs that you share. Of a signature, Turmlog saves the line, the name, the time and a copy of what was signed. Deleting the job deletes them here.',
    },
    handOver: {
      title: 'What a hand-over holds',
      text: 'It holds the jobs that you select, with their customers, notes, photos, findings, parts, bolts, signatures and PDFs, and their times and LMRAs, which name the crew. Site notes go along only if you tick them. Your other jobs and your settings stay here. The file is not encrypted, does not pass our server, and cannot be taken back once you have shared it.',
    },
    sees: {
      title: 'What our server sees',
      text: 'With each request it sees your IP address. For weather, addresses and nearby places it sees which turbine is meant. The app also asks by itself for the weather of your favorites and open jobs. Your own position is never sent. Our weather and address providers learn only where the turbine stands.',
    },
    keeps: {
      title: 'What our server keeps',
      text: 'Its log has the time and kind of a request, without IP address, turbine or position. Against abuse it counts requests for each IP address, in memory only. It stores the weather and address of a place for the next request, but not who asked.',
    },
    map: {
      title: 'The base map is Apple’s or Google’s',
      text: 'Apple on an iPhone, and Google on Android, see your IP address, details of your phone and the area on your map, under their own privacy terms. Navigate hands its destination to your maps app, and a news item opens its publisher’s site.',
    },
    location: {
      title: 'Location and photos',
      text: 'Your location is used only while Turmlog is open: for turbines nearby, for the emergency card, and to note where a photo was taken. A photo’s place and time go with it into reports, hand-overs and backups. From your library, Turmlog gets only the photos that you choose.',
    },
    cloud: {
      title: 'The phone’s own backup',
      text: 'An iPhone includes Turmlog in its iCloud backup, unless you turn that off there. On Android, Turmlog is left out of the cloud backup. Deleting the app deletes its data on this phone.',
    },
    errorLog: {
      title: 'The error log',
      text: 'Turmlog notes on this phone when an error happened, of what kind, and in which part of the app. The log holds none of your texts, file names or positions. It leaves the phone only if you share it in Settings.',
    },
    policy: 'The publisher’s privacy policy',
  },
};

const de: typeof en = {
  privacy: {
    title: 'Datenschutz',
    phone: {
      title: 'Deine Aufträge bleiben auf diesem Handy',
      text: 'Aufträge, LMRAs, Namen, Fotos, Notizen und Suchen werden nie an uns gesendet. Sie verlassen das Handy nur in einem PDF, einem Export, einer Übergabe oder einer Sicherung, die du teilst, und im Backup eines iPhones. Es gibt kein Konto, und Turmlog zeigt keine Werbung und wertet deine Nutzung nicht aus.',
    },
    signatures: {
      title: 'Namen und Unterschriften',
      text: 'Turmlog sendet Namen und Unterschriften nirgendwohin. Sie werden mit ihrem Auftrag auf diesem Handy gespeichert und stehen in den PDFs, Sicherungen und Übergaben, die du teilst. Von einer Unterschrift speichert Turmlog den Schriftzug, den Namen, die Zeit und eine Kopie dessen, was unterschrieben wurde. Löschst du den Auftrag, werden sie hier mitgelöscht.',
    },
    handOver: {
      title: 'Was eine Übergabe enthält',
      text: 'Sie enthält die Aufträge, die du auswählst, mit Kunden, Notizen, Fotos, Mängeln, Material, Schraubprotokoll, Unterschriften, PDFs, Zeiten und LMRAs samt den Namen des Teams. Standortnotizen gehen nur mit, wenn du den Haken setzt. Deine anderen Aufträge und deine Einstellungen bleiben hier. Die Datei ist unverschlüsselt, läuft nicht über unseren Server und lässt sich nach dem Teilen nicht zurückholen.',
    },
    sees: {
      title: 'Was unser Server sieht',
      text: 'Bei jeder Anfrage sieht er deine IP-Adresse. Für Wetter, Adressen und Orte in der Nähe sieht er, um welche Anlage es geht. Das Wetter für deine Favoriten und offenen Aufträge fragt die App auch automatisch ab. Dein eigener Standort wird nie gesendet. Unsere Wetter- und Adressdienste erfahren nur, wo die Anlage steht.',
    },
    keeps: {
      title: 'Was unser Server speichert',
      text: 'In seinem Protokoll stehen Zeit und Art einer Anfrage, ohne IP-Adresse, Anlage oder Position. Gegen Missbrauch zählt er Anfragen je IP-Adresse, nur im Arbeitsspeicher. Wetter und Adresse eines Ortes speichert er für die nächste Anfrage, aber nicht, wer gefragt hat.',
    },
    map: {
      title: 'Die Karte kommt von Apple oder Google',
      text: 'Auf dem iPhone sieht Apple, auf Android Google deine IP-Adresse, Angaben zu deinem Handy und deinen Kartenausschnitt, nach ihren eigenen Datenschutzregeln. „Route“ übergibt das Ziel an deine Karten-App, und eine Nachricht öffnet die Seite ihres Verlags.',
    },
    location: {
      title: 'Standort und Fotos',
      text: 'Dein Standort wird nur genutzt, solange Turmlog offen ist: für Anlagen in der Nähe, für die Notfallkarte und um zu vermerken, wo ein Foto entstand. Ort und Zeit eines Fotos stehen auch in Berichten, Übergaben und Sicherungen. Aus deiner Mediathek bekommt Turmlog nur die Fotos, die du auswählst.',
    },
    cloud: {
      title: 'Das Backup des Handys',
      text: 'Ein iPhone nimmt Turmlog in sein iCloud-Backup auf, wenn du das dort nicht abschaltest. Auf Android ist Turmlog vom Cloud-Backup ausgenommen. Wenn du die App löschst, löschst du auch ihre Daten auf diesem Handy.',
    },
    errorLog: {
      title: 'Das Fehlerprotokoll',
      text: 'Turmlog notiert auf diesem Handy, wann und in welchem Teil der App welcher Fehler aufgetreten ist. Deine Texte, Dateinamen und Standorte stehen nicht im Protokoll. Es verlässt das Handy nur, wenn du es in den Einstellungen teilst.',
    },
    policy: 'Datenschutzerklärung des Anbieters',
  },
};

export const privacy = { en, de };
