const en = {
  strayFiles: {
    title: 'Files without a job',
    count_one: '1 photo or PDF',
    count_other: '{{count, number}} photos or PDFs',
    hint: 'These files belong to no job on this phone. If jobs are missing, restore your backup first. Then share what you want to keep.',
    photo: 'Photo {{number}}',
    share: 'Share',
    discardOne: 'Discard “{{name}}”?',
    discardAll: 'Discard all',
    discardAllTitle: 'Discard all {{total, number}} files?',
    none: 'Nothing is left over',
    noneHint: 'Every photo and PDF belongs to a job.',
  },
};

const de: typeof en = {
  strayFiles: {
    title: 'Dateien ohne Auftrag',
    count_one: '1 Foto oder PDF',
    count_other: '{{count, number}} Fotos oder PDFs',
    hint: 'Diese Dateien gehören zu keinem Auftrag auf diesem Handy. Fehlen Aufträge, spiel zuerst deine Sicherung ein. Teile dann, was du behalten willst.',
    photo: 'Foto {{number}}',
    share: 'Teilen',
    discardOne: '„{{name}}“ verwerfen?',
    discardAll: 'Alle verwerfen',
    discardAllTitle: 'Alle {{total, number}} Dateien verwerfen?',
    none: 'Keine Dateien ohne Auftrag',
    noneHint: 'Jedes Foto und jedes PDF gehört zu einem Auftrag.',
  },
};

export const strayFiles = { en, de };
