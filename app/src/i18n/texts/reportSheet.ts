const en = {
  reportTimes: {
    day: 'Day',
    kind: 'Kind',
    people: 'People',
    peopleCount_one: '1 person',
    peopleCount_other: '{{count}} people',
    span: 'From–to',
    break: 'Break',
    perPerson: 'Per person',
    total: 'Total',
  },
  reportBolts: {
    sizeAndGrade: 'Size, grade',
    checked: 'Checked',
    checkedOf: '{{checked}} of {{total}}',
    pressure: 'Pressure',
    moved: 'Moved',
    numbers: 'No.\u00a0{{numbers}}',
    noneMoved: 'None',
  },
};

const de: typeof en = {
  reportTimes: {
    day: 'Tag',
    kind: 'Art',
    people: 'Personen',
    peopleCount_one: '1 Person',
    peopleCount_other: '{{count}} Personen',
    span: 'Von–bis',
    break: 'Pause',
    perPerson: 'Je Person',
    total: 'Gesamt',
  },
  reportBolts: {
    sizeAndGrade: 'Größe, Güte',
    checked: 'Geprüft',
    checkedOf: '{{checked}} von {{total}}',
    pressure: 'Druck',
    moved: 'Bewegt',
    numbers: 'Nr.\u00a0{{numbers}}',
    noneMoved: 'Keine',
  },
};

export const reportSheet = { en, de };
