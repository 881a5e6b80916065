const WIRE = 'Meridian Wire'
const SCIENCE = 'Orbit Science'
const MARKETS = 'Harbour Markets'
const ARTS = 'Lantern Arts'

export const SOURCE_NAMES = [WIRE, SCIENCE, MARKETS, ARTS]

/** Fictional articles. Each set covers six events; its first two articles report the same one. */
export const STORY_SETS = [
  [
    {
      sourceName: WIRE,
      title: 'Coastal cities agree on a shared flood-warning network',
      text: 'Twelve port cities will pool the readings of their tide gauges to warn residents of storm surges up to six hours earlier. Their mayors signed the agreement after two years of talks. Alerts will go out by radio, siren and text message in five languages. The first gauges are to be linked before the autumn storms, and smaller harbours can join at no cost.'
    },
    {
      sourceName: MARKETS,
      title: 'Twelve port cities sign flood-warning pact',
      text: 'Mayors of coastal cities agreed to share tide gauge readings and warn of storm surges.'
    },
    {
      sourceName: SCIENCE,
      title: 'Lunar probe sends back its first ice readings',
      text: 'A small lander has drilled into a crater that has not seen sunlight for two billion years, and found frozen water just below the dust. Mission scientists say the layer is thicker and cleaner than their models predicted. The probe has power for nine more days. It will spend them measuring how deep the deposit goes, which matters to anyone planning a base on the Moon.'
    },
    {
      sourceName: WIRE,
      title: 'Night trains return to three more capitals',
      text: 'Sleeper carriages will run again on three routes that closed twenty years ago. The operator says bookings for the first month sold out within a weekend. Each train has private cabins, shared couchettes and room for bicycles. Track works in the mountains will add an hour to the journey until spring, and a fourth line is under study.'
    },
    {
      sourceName: MARKETS,
      title: 'Wheat prices ease after a strong southern harvest',
      text: 'Grain has fallen to its lowest price in three years, after mild weather gave southern farmers their largest crop on record. Millers expect flour to become cheaper by the middle of the year. Growers are less cheerful, because fuel and fertiliser still cost more than they did. Many are holding their stock in silos and waiting for a better offer.'
    },
    {
      sourceName: ARTS,
      title: 'A lost symphony gets its first performance',
      text: 'A score that lay in a mislabelled library box for more than a century was heard for the first time last night. An archivist recognised the handwriting while cataloguing choir music. Two pages of the slow movement were missing, and the orchestra chose to leave a silence in their place. The audience stood for ten minutes. A recording is planned.'
    },
    {
      sourceName: WIRE,
      title: 'Winter storm moves east overnight',
      text: 'Heavy snow that closed schools and mountain passes is moving out over the plains, where forecasters expect it to weaken. Crews have restored electricity to most homes, and the main airport has reopened one runway. Drivers are asked to stay off minor roads until midday. Clear skies and a hard frost will follow for the rest of the week.'
    }
  ],
  [
    {
      sourceName: WIRE,
      title: 'Island ferries switch to battery power',
      text: 'The last diesel ferry of the northern islands has made its final crossing, and battery vessels now serve all nine piers. They recharge from wind turbines while passengers board. Islanders say the first thing they noticed was the quiet. The council expects to recover the cost within eleven years, and has promised to freeze fares until then.'
    },
    {
      sourceName: MARKETS,
      title: 'Battery ferries replace diesel on northern islands',
      text: 'Battery vessels charged by wind turbines now make every ferry crossing between the nine piers.'
    },
    {
      sourceName: SCIENCE,
      title: 'Divers map a coral reef that thrives in deep water',
      text: 'A survey team has charted a healthy reef twice as deep as most that are known, stretching for thirty kilometres. Cool currents appear to have sheltered it from the heat that bleached its shallow neighbours. Biologists counted dozens of fish that they could not name. They hope that larvae from the site will help damaged corals nearby to recover.'
    },
    {
      sourceName: WIRE,
      title: 'Public libraries extend their hours to midnight',
      text: 'Forty branches will stay open late after a trial drew three times the expected number of visitors. Students made up half of the evening crowd, but shift workers and parents came too. Staff will be paid a premium, and buses are being rescheduled to match. Fines for overdue books, which cost more to collect than they raised, are being dropped.'
    },
    {
      sourceName: MARKETS,
      title: 'Coffee growers form a cross-border cooperative',
      text: 'Smallholders in four countries will sell their beans together, hoping to bargain with roasters on equal terms. The cooperative starts with sixty thousand members and its own warehouse. It will guarantee a minimum payment before each season begins. Traders doubt that shoppers will notice a difference, since the raw bean is a small part of what a cup costs.'
    },
    {
      sourceName: ARTS,
      title: 'Restorers uncover a second portrait beneath a famous one',
      text: 'Infrared scans have revealed the face of a young woman under a well-known painting of a merchant. Curators believe that the artist reused the canvas when a client failed to pay. Her identity is a mystery, although a brooch may offer a clue. The museum will hang a reconstruction beside the original when the gallery reopens next month.'
    },
    {
      sourceName: WIRE,
      title: 'Teenager wins the desert marathon in record time',
      text: 'A nineteen-year-old goat herder has won the desert marathon at her first attempt, finishing four minutes inside the course record. She took the lead on the final dune and never looked back. The race started before dawn to spare the runners the worst of the sun. She says that the prize money will go towards a well for her village.'
    }
  ]
]
