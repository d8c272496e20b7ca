const en = {
  questions: {
    rightTurbine: 'Are we at the right turbine, and does everyone know the job and its hazards?',
    qualified: 'Is everyone qualified, briefed and fit for this work today?',
    twoOfUs: 'Are there at least two of us, able to rescue each other?',
    signedIn: 'Have we signed in with the control room, and is the work authorised?',
    wind: 'Is the wind at working height below our limit, and expected to stay so until we finish?',
    thunder: 'Is it free of thunderstorms, and expected to stay so until we are down?',
    ice: 'Are blades, nacelle and tower free of ice, checked from a distance?',
    access: 'Do access, light, temperature and air allow the work?',
    stopped: 'Is the turbine stopped and secured against remote and automatic restart?',
    locked: 'Is it settled who locks rotor, yaw and pitch and releases stored energy?',
    electrician: 'Is it settled which qualified electrician applies the five safety rules?',
    protection:
      'Is our protective equipment, fall protection included, complete, in date and checked today?',
    ladder: 'Are the ladder, fall arrest, anchors and lift inspected and visibly sound?',
    tools: 'Are tools and lifting gear inspected and secured, and is the area below cordoned off?',
    rescuePlan:
      'Does everyone know the rescue plan, and is the rescue, fire and first-aid kit at hand?',
    emergencyCall: 'From where we work, can we reach each other and make an emergency call?',
  },
};

const de: typeof en = {
  questions: {
    rightTurbine:
      'Sind wir an der richtigen Anlage, und kennen alle den Auftrag und seine Gefahren?',
    qualified: 'Sind alle für diese Arbeit qualifiziert, unterwiesen und heute fit?',
    twoOfUs: 'Sind wir mindestens zu zweit und können uns gegenseitig retten?',
    signedIn: 'Sind wir bei der Leitwarte angemeldet, und ist die Arbeit freigegeben?',
    wind: 'Liegt der Wind in Arbeitshöhe jetzt und voraussichtlich bis zum Ende unter unserem Grenzwert?',
    thunder: 'Ist es jetzt und voraussichtlich bis nach dem Abstieg gewitterfrei?',
    ice: 'Sind Blätter, Gondel und Turm eisfrei, aus der Entfernung geprüft?',
    access: 'Erlauben Zugang, Licht, Temperatur und Luft die Arbeit?',
    stopped: 'Ist die Anlage gestoppt und gegen Fernstart und Wiederanlauf gesichert?',
    locked: 'Ist geklärt, wer Rotor, Azimut und Pitch sichert und gespeicherte Energie abbaut?',
    electrician: 'Ist geklärt, welche Elektrofachkraft die fünf Sicherheitsregeln umsetzt?',
    protection:
      'Ist die Schutzausrüstung, auch gegen Absturz, vollständig, in der Prüffrist und heute kontrolliert?',
    ladder:
      'Sind Leiter, Steigschutz, Anschlagpunkte und Aufzug geprüft und augenscheinlich in Ordnung?',
    tools:
      'Sind Werkzeug und Hebezeug geprüft und gesichert, und ist der Bereich darunter abgesperrt?',
    rescuePlan:
      'Kennen alle den Rettungsplan, und ist die Rettungs-, Lösch- und Erste-Hilfe-Ausrüstung griffbereit?',
    emergencyCall: 'Können wir uns vom Arbeitsplatz aus verständigen und einen Notruf absetzen?',
  },
};

export const questions = { en, de };
