- questions: [2008-088]
  answers:
    Missouri: missouri, misery
    Mississippi: mississippi
  wrongAnswers:
    colorado, ohio, hudson, rio grande, columbia, potomac, yukon, delaware, tennessee: That river is shorter.
    amazon, nile: That river is not in the United States.
    michigan, minnesota:

- questions: [2008-089]
  answers:
    Pacific: pacific, specific
  wrongAnswerSets: [oceans]

- questions: [2008-090]
  answers:
    Atlantic: atlantic, atlanta ocean
  wrongAnswerSets: [oceans]

- questions: [2008-091]
  answers:
    Puerto Rico: puerto/porto/porta/port rico/rican
    Virgin Islands: virgin islands, usvi
    American Samoa: samoa
    Northern Mariana: mariana, saipan, marina islands
    Guam: guam
  wrongAnswers:
    $state: That is a state, not a territory.
    cuba, philippines, mexico, canada, jamaica, haiti, bahamas, costa rica, dominican, panama: That is another country.
    british virgin islands, western samoa, dc:

- questions: [2008-092]
  answers:
    Maine: maine, main
    New Hampshire: new hampshire, hampshire
    Vermont: vermont
    New York: new york, ny
    Pennsylvania: pennsylvania
    Ohio: ohio
    Michigan: michigan
    Minnesota: minnesota
    North Dakota: north dakota
    Montana: montana
    Idaho: idaho
    Washington: washington
    Alaska: alaska
  wrongAnswers:
    washington dc: Washington, D.C. is the capital. The state of Washington borders Canada.
    $state: That state does not touch Canada.

- questions: [2008-093]
  answers:
    California: california
    Arizona: arizona
    New Mexico: new mexico, nuevo mexico
    Texas: texas
  wrongAnswers:
    $state: That state does not touch Mexico.
    baja california:

- questions: [2008-094, 2025-119]
  answers:
    Washington: washington, dc, washington dc
  wrongAnswers:
    washington state, state washington, seattle: The state of Washington is on the West Coast.
    new york, philadelphia: That city was the capital long ago.
    $largeCity, california, texas, george washington:
  neutral: named > george washington

- questions: [2008-095, 2025-120]
  answers:
    New York: new york, ny, nyc, manhattan
    Liberty Island: liberty island, island liberty
  unlistedAnswers:
    New Jersey: new jersey, jersey, nj
    On the Hudson (River): hudson
  wrongAnswers:
    france, paris: France gave the statue to the United States.
    ellis island: Ellis Island is next to the statue’s own island.
    $largeCity, $state, dc, alcatraz:

- questions: [2008-096, 2025-121]
  answers:
    13 original colonies:
      - 13 + colony
      - only 13 states
      - original, first, founding, beginning, start, begin, early, initial, originally + states
    represent the original: colony
  wrongAnswers:
    president, amendment, war, battle, founding fathers, founders, tribes, years, cities:
  disqualifiers:
    10/11/12/14/15/16/30/50 colony, 10/11/12/14/15/16/30/50 original/first: There were 13 original colonies.
    french/spanish colony:

- questions: [2008-097, 2025-122]
  answers:
    one star for each: one, each, every, per + state
    represents a state: state
    50 states: 50 + state
  wrongAnswers:
    colony, original states: The 13 stripes stand for the original colonies.
    president, amendment, senator, years, city, war:
    $number:
  disqualifiers:
    13/15/40/48/49/51/52/55/60 states, 2 stars: There are 50 states, with one star for each.
  neutral:
    - 13 + stripes
    - 1959, 1960

- questions: [2008-098, 2025-123]
  answers:
    Star-Spangled Banner:
      - star, banner + spangled, spangle, sprinkled, sparkled, spangler, strangled, tangled, spanish
      - star banner
  wrongAnswers:
    america beautiful, god bless, this land is your land, tis thee, yankee doodle: That is a song about America, but it is not the national anthem.
    stars and stripes: “The Stars and Stripes” is a name for the flag.
    pledge allegiance, spangled flag/eagle/sky:

- questions: [2025-124]
  answers:
    Out of many:
      - out/from many + one, won
      - many > one
    all become one:
      - $all, we, states, people, together, different > become, are, make, form, as, into, united, join > one, single
      - unity from/in diversity/many
  wrongAnswers:
    god, trust, one nation under god: “In God We Trust” is the motto today.
    all for one, one for all, liberty, freedom, justice, number one:
  disqualifiers:
    out/from one many, one become many, one into many: Many states became one country.

- questions: [2008-099]
  answers:
    July 4: july + 4
  neutral: 1776
  wrongAnswers:
    $month:
    $number:

- questions: [2025-125]
  answers:
    U.S. independence:
      - independence + $america, $britain, $honor, we, colonies, declared, get, become, win, gain, sign
      - free, freedom, liberty, separate, break away/free/from, split + $america, $britain, $honor, we, colonies
    birthday: birthday, birth, born, founded, founding, anniversary, created, begin, start, become + $america
  neutral: independence day
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    soldiers, veterans: Memorial Day and Veterans Day honor the military.
    washington/president/lincoln/king birthday, birthday washington/president/lincoln/george, constitution:
  disqualifiers:
    from $foreignCountry: The colonies belonged to Great Britain.
    slave, slavery, civil war: Juneteenth celebrates the end of slavery.

- questions: [2008-100, 2025-126]
  answers:
    New Year: new year, january 1/first
    Martin Luther King: luther king, martin luther, mlk, m l k, king day/birthday, dr king
    Presidents: president, washington birthday
    Memorial Day: memorial
    Juneteenth: juneteenth, june 19/teenth
    Independence Day: independence, july 4, 4 july
    Labor Day: labor, labour
    Columbus Day: columbus, indigenous people
    Veterans Day: veteran
    Thanksgiving: thanksgiving
    Christmas: christmas, xmas, x mas, december 25
  wrongAnswers:
    easter, halloween, valentine, mother, father, patrick, black friday, flag/election/earth day: You named a day that is not a national holiday.
    chinese/lunar new year, hanukkah, ramadan, diwali, cinco, super bowl, good friday: You named a day that is not a national holiday.

- questions: [2025-127]
  answers:
    soldiers who died:
      - die, dead, death, fallen, killed, give/lose life/lives, sacrifice, pass away, dyed, deceased, not come back/home, never come back/home + $military, war, service, serving, country, veteran, hero, battle, fighting, combat, duty
      - $honor + fallen
  wrongAnswers:
    alive, living, all veterans: Veterans Day honors everyone who served.
    president, workers, independence, summer:
  disqualifiers:
    president who/that die, dead president:

- questions: [2025-128]
  answers:
    people in the: $military + $honor, for, people, about, day
    have served:
      - who, that, people, those, everyone > serve, fight, were in war/service, go to war
      - $honor, for > veterans, vets
  neutral: veterans day
  wrongAnswers:
    workers: Labor Day honors workers.
    animal, veterinarian, president, teachers, police, independence:
  disqualifiers:
    who/that die, dead/fallen soldiers, soldiers die/killed, who were killed: Memorial Day honors those who died.
    serve in/on congress/government/jury/restaurant/prison, serve food:
