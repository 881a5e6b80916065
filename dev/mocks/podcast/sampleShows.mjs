/**
 * Fictional shows. `slug` names the feed and its cover. A show without `region` is not in the
 * directory: only the directory search finds it. `episodeTitles` are newest first.
 */
export const SAMPLE_SHOWS = [
  {
    slug: 'slow-tides',
    title: 'Slow Tides',
    publisher: 'Harbour Audio',
    category: 'Science',
    region: 'Europe',
    description:
      'Weekly stories from the edge of the sea, and the people who measure, map and live beside it. Each episode follows one question from the harbour wall to the deep water, with field recordings made at whatever hour the tide allowed.',
    episodeCount: 64,
    isPolled: true,
    episodeTitles: [
      'The lighthouse that moved',
      'What the buoys heard',
      'A year of king tides',
      'Salt roads',
      'The eel mystery, nearly solved',
      'Forty thousand rubber ducks',
      'Why the beach is leaving',
      'A map drawn with a piece of string'
    ]
  },
  {
    slug: 'night-shift',
    title: 'Night Shift',
    publisher: 'Third Rail Studio',
    category: 'Society & Culture',
    region: 'North America',
    description: 'One city, one night, one person who keeps it running while everyone else sleeps.',
    episodeTitles: [
      'The baker on Ninth Street',
      'Last train to the depot',
      'Room service at 3 a.m.',
      'The bridge operator',
      'Flowers before dawn',
      'A quiet night on the ward'
    ]
  },
  {
    slug: 'b-sides',
    title: 'B-Sides',
    publisher: 'Runout Groove',
    category: 'Music',
    region: 'North America',
    chapterFormat: 'json',
    description: 'The songs on the other side of the hit, and how they outlived it.',
    episodeTitles: [
      'Recorded in twenty minutes',
      'The drummer gets a song',
      'Pressed by mistake',
      'Too sad for the radio',
      'The jukebox test',
      'A hit in one town only'
    ]
  },
  {
    slug: 'cold-trail',
    title: 'Cold Trail',
    publisher: 'Lantern Investigations',
    category: 'True Crime',
    region: 'Oceania',
    description:
      'A payroll van vanished on a straight desert road in 1974. Fifty years later, its keys arrived in the post.',
    episodeTitles: [
      'Chapter 6: The keys',
      'Chapter 5: A second ledger',
      'Chapter 4: The roadhouse',
      'Chapter 3: Rain, for once',
      'Chapter 2: Two witnesses',
      'Chapter 1: Mile 212'
    ]
  },
  {
    slug: 'cafe-con-historia',
    title: 'Café con Historia',
    publisher: 'Estudio Cordillera',
    category: 'History',
    region: 'Latin America',
    description:
      'La historia de América Latina, contada en lo que dura una taza de café bien conversada.',
    episodeTitles: [
      'El tren que cruzó los Andes',
      'La guerra del azúcar',
      'Cartas desde Potosí',
      'Un canal, dos océanos',
      'Las telegrafistas',
      'El año sin cosecha'
    ]
  },
  {
    slug: 'low-orbit',
    title: 'Low Orbit',
    publisher: 'Apogee Media',
    category: 'Science',
    region: 'Asia',
    chapterFormat: 'json',
    description:
      'Space is only a hundred kilometres away. Engineers explain what it takes to get there and stay there.',
    episodeTitles: [
      'How to park a satellite',
      'The junk problem',
      'Growing lettuce at 28,000 km/h',
      'A rocket on a bicycle',
      'Sixteen sunrises',
      'Coming down gently'
    ]
  },
  {
    slug: 'the-morning-wire',
    title: 'The Morning Wire',
    publisher: 'Meridian Newsroom',
    category: 'News',
    region: 'Europe',
    intervalDays: 1,
    description: 'One story that matters, explained properly, every morning.',
    episodeTitles: [
      'The return of the night train',
      'Who pays for the sea wall?',
      'A town tries a four-day week',
      'The price of a loaf',
      'Counting every tree',
      'When the library stays open all night'
    ]
  },
  {
    slug: 'market-day',
    title: 'Market Day',
    publisher: 'Baobab Sound',
    category: 'Business',
    region: 'Africa',
    description:
      'Founders from Dakar to Dar es Salaam on the first sale, the worst month and what came after.',
    episodeTitles: [
      'A bank in a kiosk',
      'Cold chain on two wheels',
      'From one loom to forty',
      'Selling sunlight by the day',
      'The last ten kilometres',
      'What the tomato knows'
    ]
  },
  {
    slug: 'off-script',
    title: 'Off Script',
    publisher: 'Green Room',
    category: 'Comedy',
    region: 'Europe',
    description: 'Three comedians, one listener’s small problem, and no useful advice whatsoever.',
    episodeTitles: [
      'My neighbour has borrowed my ladder since 2019 and has now started lending it to other people',
      'The wrong wedding',
      'Reply all',
      'A very competitive book club',
      'Who owns the armrest?',
      'The dog prefers my flatmate'
    ]
  },
  {
    slug: 'stack-trace',
    title: 'Stack Trace',
    publisher: 'Null Island',
    category: 'Technology',
    region: 'North America',
    description: 'Famous outages, retold line by line by the people who were on call.',
    episodeTitles: [
      'The leap second',
      'It was DNS',
      'One missing semicolon',
      'The backup that never ran',
      'A shark and a cable',
      'Friday, 4:55 p.m.'
    ]
  },
  {
    slug: 'salt-and-citrus',
    title: 'Salt & Citrus',
    publisher: 'Courtyard Kitchen',
    category: 'Arts',
    region: 'Middle East',
    description: 'Home cooks around the eastern Mediterranean make one dish and tell its story.',
    episodeTitles: [
      'Lemons for the whole year',
      'The great hummus argument',
      'Bread on a hot stone',
      'Forty vine leaves',
      'Coffee, three times boiled',
      'What to do with a pomegranate'
    ]
  },
  {
    slug: 'extra-time',
    title: 'Extra Time',
    publisher: 'Terrace Talk',
    category: 'Sports',
    region: 'Latin America',
    description:
      'The matches that would not end, and the towns that never stopped talking about them.',
    episodeTitles: [
      'Forty-four penalties',
      'The fog final',
      'A goalkeeper up front',
      'Played at 4,000 metres',
      'The replay of the replay',
      'One ball, two cities'
    ]
  },
  {
    slug: 'monsoon-diaries',
    title: 'Monsoon Diaries',
    publisher: 'Veranda Audio',
    category: 'Society & Culture',
    region: 'Asia',
    description: 'Following the rain north, one town and one conversation at a time.',
    episodeTitles: [
      'First rain',
      'The umbrella mender',
      'Tea above the clouds',
      'School by boat',
      'The smell of wet earth, bottled',
      'After the water goes down'
    ]
  },
  {
    slug: 'minute-almanac',
    title: 'Minute Almanac',
    publisher: 'Harbour Audio',
    category: 'Education',
    region: 'Oceania',
    intervalDays: 1,
    description: 'One small thing worth knowing, in less than a minute.',
    episodeCount: 12,
    durationSec: 20,
    isPolled: true,
    episodeTitles: [
      'Why a minute has sixty seconds',
      'The shortest scheduled flight',
      'How bees vote',
      'Where the metre came from',
      'Why ice floats',
      'The oldest recipe',
      'What a kilocycle is',
      'How far away is the horizon?',
      'Why onions make you cry',
      'The first alarm clock',
      'How owls fly silently',
      'Why the sky is blue'
    ]
  },
  {
    slug: 'lost-cities',
    title: 'Lost Cities',
    publisher: 'Caravan Stories',
    category: 'History',
    region: 'Africa',
    chapterFormat: 'json',
    description: 'Archaeologists walk the streets of places that the maps forgot.',
    episodeTitles: [
      'The library under the sand',
      'Walls without mortar',
      'A port with no sea',
      'The salt kings',
      'Two hundred small pyramids',
      'The city that moved every year'
    ]
  },
  {
    slug: 'deep-breath',
    title: 'Deep Breath',
    publisher: 'Stillwater',
    category: 'Health & Fitness',
    region: 'Oceania',
    description: 'What the evidence says about sleep, stress and moving a little more.',
    episodeTitles: [
      'The case for the nap',
      'Walking counts',
      'Light in the morning',
      'How habits stick',
      'Cold water, warm facts',
      'Doing nothing, well'
    ]
  },
  {
    slug: 'frequenz',
    title: 'Frequenz',
    publisher: 'Funkhaus Süd',
    category: 'Music',
    region: 'Europe',
    description: 'Elektronische Musik und die Maschinen, aus denen sie kommt.',
    episodeTitles: [
      'Der erste Sequenzer',
      'Tonband und Schere',
      'Größer als ein Kühlschrank',
      'Vier Takte für die Ewigkeit',
      'Rauschen',
      'Der Klang der Autobahn'
    ]
  },
  {
    slug: 'the-long-view',
    title: 'The Long View',
    publisher: 'Meridian Newsroom',
    category: 'News',
    region: 'Middle East',
    description: 'This week’s headlines, seen from fifty years away in both directions.',
    episodeTitles: [
      'Water, shared',
      'The new railways',
      'Cities built for shade',
      'A generation of graduates',
      'After the oil',
      'The language of trade'
    ]
  },
  {
    slug: 'paper-boats',
    title: 'Paper Boats',
    publisher: 'Small Hours',
    category: 'Kids & Family',
    description: 'Bedtime stories that drift a long way and always come home.',
    episodeTitles: [
      'The puddle that wanted to be a sea',
      'Captain Snail',
      'The moon’s spare key',
      'A very small whale'
    ]
  }
]
