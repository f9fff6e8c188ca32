- questions: [2008-078, 2025-100]
  answers:
    World War I: $worldWarOne
    World War II: $worldWarTwo
    Korean War: $koreanWar
    Vietnam War: $vietnamWar
    Gulf War: $gulfWar
  wrongAnswerSets: [wars]

- questions: [2008-079]
  answers:
    Wilson: wilson, woodrow wilson
  wrongAnswerSets: [presidents]

- questions: [2025-101]
  answers:
    Germany attacked:
      - germany, german, they > $attack > ship, boat, vessel, us, americans
      - ship, boat, vessel + $attack + by/from germany/german
      - ship/boat were/got attacked/sunk, attack on ships
      - lusitania, submarine, u boat
    Allied Powers: $support + allies, allied, ally, england, britain, british, france, french, russia, friends
    Central Powers: oppose, against, fight, stop, defeat, beat > central, germany, german, austria, ottoman
  unlistedAnswers:
    The Zimmermann Telegram: zimmermann, zimmerman
  disqualifiers:
    pearl harbor, japan, japanese, hitler, nazi, axis: That was World War II.
    $communism: Stopping communism was the reason for the wars in Korea and Vietnam.
    support/help/join/defend germany/central: The United States fought against Germany and the Central Powers.
    oppose/against/stop/fight allies/allied/england/france/britain: The United States supported the Allies.
    england/britain/british/france/russia/spain/mexico attack/sink: Germany attacked the ships.

- questions: [2025-102]
  answers:
    '1920': 1920
    After World War I:
      - after, end, following > $worldWarOne
      - $worldWarOne > end, over, finish
    19th Amendment: 19
  neutral: august 18/26, 1918
  wrongAnswers:
    1870, 15: Men of every race got the vote in 1870, with the 15th Amendment.
    $number, $worldWarTwo, civil war, 19 century:

- questions: [2025-103]
  answers:
    economic recession:
      - recession, downturn, slump
      - economy, economic, financial + bad, worst, crisis, crash, collapse, down, fall, problem, hard, terrible, fail, disaster, poor, weak, trouble, decline, broke, difficult, hardship, drop, horrible, low, not good
      - economic depression, depression economy, unemployment, unemployed
      - lose, $not, out > job, work, money + $people, many, millions, time, years, long, nobody, country
      - poor, poverty, hungry + time, years, period, $all, many, country
      - bank, business > fail, close, collapse
  wrongAnswers:
    sad, sadness, mental, illness, sickness, disease, feeling: Here “depression” means a very bad time for the economy.
    war, storm:
  disqualifiers:
    shortest, short/small recession, boom, growth, prosperity, economy was good/strong/great: It was the longest recession in modern history.

- questions: [2025-104]
  answers:
    Great Crash: 1929, 29, great crash, black tuesday/thursday
    Stock market crash: stock, market, wall street + crash, collapse, fall, crush, drop, down
  neutral: october 24/29, 24/29 october
  wrongAnswers:
    $number: The stock market crashed in 1929.

- questions: [2008-080, 2025-105]
  answers:
    Roosevelt: $franklinRoosevelt
  wrongAnswerSets: [presidents]

- questions: [2008-081]
  answers:
    Japan, Germany, and Italy:
      parts:
        Japan: japan, japanese
        Germany: germany, german, nazi
        Italy: italy, italian
  wrongAnswers:
    russia, soviet, china, england, britain, british, france, canada: You named a country that was on the same side as the United States.
    korea, vietnam, spain, mexico, iraq, iran, india:

- questions: [2025-106]
  answers:
    (Bombing of): pearl harbor/harbour
    Japanese attacked:
      - japan, japanese > $attack
      - $attack > by/from japan/japanese
      - $attack + hawaii
    Allied Powers: $support + allies, allied, ally, england, britain, british, france, french, russia, friends
    Axis Powers: oppose, against, fight, stop, defeat, beat > axis, germany, german, italy, japan, japanese, hitler, nazi, fascism
  wrongAnswers:
    $communism: Stopping communism was the reason for the wars in Korea and Vietnam.
    lusitania, central powers: That was World War I.
  disqualifiers:
    germany/german/china/chinese/russia/russian/korea/italy/terrorist/soviet/british attack/bomb: Japan attacked Pearl Harbor.
    by germany/german/china/chinese/russia/russian/korea, america/we attack/bomb pearl: Japan attacked Pearl Harbor.
    attack/bomb new/california/washington/texas/boston/san/los/twin: Japan attacked Pearl Harbor, in Hawaii.
    support/help/join/defend germany/axis/japan/hitler/italy: The United States fought against the Axis Powers.
    oppose/against/stop/fight allies/allied/england/france/britain: The United States supported the Allies.

- questions: [2008-082]
  answers:
    World War II: $worldWarTwo
  wrongAnswerSets: [wars]

- questions: [2025-107]
  answers:
    General:
      - general, d day, normandy, supreme/allied commander
      - commander, command, lead, leader, fight, hero, win, army + $worldWarTwo, allies, allied, nazi
    Korean War: president, end, stop, finish + $koreanWar
    34th president: 34 + president
    Highway: highway, interstate, freeway, roads, expressway
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    attorney/postmaster/surgeon general, new deal, moon, free slaves:
  disqualifiers:
    $worldWarOne, civil war, vietnam, $revolution, gulf war, continental army: Eisenhower was a general in World War II.
    president during/in world war 2, president during/in second world war, president during great depression: Franklin Roosevelt was President then.
    first/16/32/33/35/36/43/44/24 president: Eisenhower was the 34th President.

- questions: [2025-108]
  answers:
    Soviet Union: soviet, soviet union, sovietic
    USSR: ussr, u s s r, urss
    Russia: russia, russian
  wrongAnswers:
    germany, japan, italy, nazi: That country was an enemy in World War II.
    china, cuba, korea, vietnam, britain, england, france, iraq, iran, canada, mexico, european union:

- questions: [2008-083, 2025-109]
  answers:
    Communism: $communism
    Nuclear war: nuclear, atomic, nukes, atom/hydrogen bomb, missile, arms race
  wrongAnswers:
    weather, winter, snow, ice, climate, freezing: It was called “cold” because the two sides did not go to war with each other.
    capitalism: Capitalism is the system of the United States.
    terrorism, terrorist, slavery, fascism, nazi, immigration, racism:
  disqualifiers:
    we/america want to spread, support/promote $communism: The United States wanted to stop communism.

- questions: [2025-110, 2025-111]
  answers:
    spread of communism:
      - $stop, $not, keep, afraid, fear, worry, push back, hold back, control + $communism
      - protect, defend, save, free > from, against > $communism
      - because $communism
      - $stop, $not > to spread $communism
      - containment, domino
  wrongAnswers:
    oil, pearl harbor, terrorism, slavery, capitalism, democracy spread, spread democracy:
  disqualifiers:
    support/help/promote/bring/defend/protect/join $communism, to spread $communism: The United States wanted to stop communism.
    support/help/promote spread $communism, fight for $communism: The United States wanted to stop communism.

- questions: [2008-084]
  answers:
    civil rights: civil/civic rights/writes, rights civil
  wrongAnswers:
    civil war: The Civil War ended slavery. The movement came about 100 years later.
    woman, suffrage, labor, feminist, peace, $billOfRights, states rights, black lives matter:

- questions: [2025-112]
  answers:
    racial discrimination:
      - $stop, no, no more, illegal + $racism
      - $equality, rights, same, fair, justice, freedom, vote, together + $blackAmericans
      - $strive, make, bring + $equality
      - equal + $all
      - $stop, $not > treat, judge, separate + $blackAmericans
      - equal rights, desegregate, integrate
  neutral: civil rights movement
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    slavery, free slaves: Slavery ended about 100 years earlier, after the Civil War.
    woman: That was the women’s rights movement.
  disqualifiers:
    support/keep/start/promote/for/protect/increase/create $racism: The movement fought against discrimination.
    support/keep/start/promote/for/protect/increase/create racial discrimination/segregation: The movement fought against discrimination.
    against/end/stop/oppose equality:

- questions: [2008-085, 2025-113]
  answers:
    civil rights:
      - $civilRights
      - rights, freedom, justice, vote + $blackAmericans, $all, people
      - $stop, no + $racism
      - fight/work/speak/march for $blackAmericans/justice/rights, help/defend $blackAmericans
    equality:
      - $equality
      - $all, black and white + same, fair, fairly, together
    not be judged:
      - $not > judge + color, skin, race
      - judge, content + character
      - have dream, dream speech, march on washington, bus boycott
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    free slaves, end slavery, civil war: That was in Abraham Lincoln’s time, about 100 years earlier.
    woman/gun/animal/states rights, reformation, protestant:
  disqualifiers:
    only + $oneGroup: He worked for equality for all Americans.
    was/become president, first/black/america/us president: Martin Luther King, Jr. was never President.
    $oppose civil/equal, for/support/keep $racism: He fought for civil rights and equality.

- questions: [2025-114]
  answers:
    Kuwait:
      - force, push, drive, drove, kick, remove, get, expel, out, leave, stop, throw, chase + iraq, iraqi, saddam, hussein + kuwait
      - free, liberate, defend, protect, help, save, rescue > kuwait
      - iraq, iraqi, saddam, hussein > invade, invasion, attack, occupy, take, enter, go into > kuwait
      - kuwait > invaded, attacked, occupied, taken > by iraq/saddam
  wrongAnswers:
    $communism: Stopping communism was the reason for the wars in Korea and Vietnam.
    september 11, terrorist, terrorism: The September 11 attacks came ten years later.
  disqualifiers:
    iran, iranian, russia, russian, soviet, afghanistan: It was Iraq that invaded Kuwait.
    kuwait invade/attack iraq, help iraq/iraqi/saddam, kuwait/kuwaiti out iraq: It was Iraq that invaded Kuwait.
    kuwait/kuwaiti military/army from/out iraq, force kuwait: It was Iraq that invaded Kuwait.

- questions: [2008-086, 2025-115]
  answers:
    Terrorists attacked:
      - terrorist, terrorism, terror, al qaeda, bin laden, hijack, hijacker
      - $attack + america, us, country, new york, we, september 11
    World Trade Center: plane, airplane, aircraft, jet, $attack, fall, collapse, down + tower, world trade, trade center, wtc, buildings, twins
    Pentagon: plane, airplane, aircraft, jet, $attack + pentagon
    Pennsylvania: plane, airplane, flight + pennsylvania, 93
  wrongAnswers:
    election, stock market, moon:
  disqualifiers:
    earthquake, hurricane, flood, storm, tornado, virus:
    pearl harbor, japan, japanese: Japan attacked Pearl Harbor in 1941.
    russia/russian/germany/german/china/soviet/mexico attack/bomb, accident:
    america/us/we attack/invade iraq/afghanistan/terrorists:
    attack $foreignCountry/london/england/paris/chicago/california/los/another:

- questions: [2025-116]
  answers:
    War on Terror: terror, terrorism, war on/against terror/terrorists, isis, al qaeda
    Afghanistan: afghanistan, afghan, taliban, enduring freedom
    Iraq: iraq, iraqi, iraq war, war in iraq, second gulf war
  wrongAnswerSets: [wars]
  wrongAnswers:
    iran, ukraine, drugs:

- questions: [2008-087, 2025-117]
  answers:
    Apache: apache
    Arawak: arawak
    Blackfeet: blackfeet, blackfoot
    Cayuga: cayuga
    Cherokee: cherokee
    Cheyenne: cheyenne, shy ann/anne
    Chippewa: chippewa
    Choctaw: choctaw
    Creek: creek
    Crow: crow
    Hopi: hopi
    Huron: huron
    Inuit: inuit
    Inupiat: inupiat
    Iroquois: iroquois, iroquoi, irokwa
    Lakota: lakota
    Mohawk: mohawk
    Mohegan: mohegan
    Navajo: navajo, navaho
    Oneida: oneida
    Onondaga: onondaga
    Pueblo: pueblo
    Seminole: seminole
    Seneca: seneca
    Shawnee: shawnee
    Sioux: sioux, sue, soo, su
    Teton: teton
    Tuscarora: tuscarora
  unlistedAnswers:
    Another federally recognized tribe: $otherTribe
  wrongAnswers:
    aztec, maya, mayan, inca, olmec: That group is from Mexico, Central America, or South America.
    zulu, maori, viking, pilgrim, amish, hindu, punjabi, sikh, north/south dakota:

- questions: [2025-118]
  answers:
    Light bulb: bulb, light bulb, lightbulb, electric light/lamp
    Automobile: automobile, car, auto, combustion engine, model t, motor vehicle
    Skyscrapers: skyscraper, tall/high building, high rise
    Airplane: airplane, plane, aeroplane, aircraft, wright brothers, flying machine, aviation
    Assembly line: assembly/production/factory line, mass production
    moon: moon, apollo, lunar
    Integrated circuit: circuit, ic, i c, microchip, chip, semiconductor, microprocessor
  unlistedAnswers:
    Another American invention: telephone, internet, iphone, smartphone, computer, gps, transistor, phonograph, telegraph, cotton gin
  wrongAnswers:
    wheel, printing press, gunpowder, paper, compass, steam engine, pyramid, pizza: That came from another part of the world.
    mars, sun, circuit court:
