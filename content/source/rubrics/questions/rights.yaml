- questions: [2008-045]
  answers:
    Democratic and Republican:
      parts:
        Democratic: democratic, dems, democrata
        Republican: republican, gop, republicano, republic party
  wrongAnswers:
    libertarian, green, independent, socialist, communist, labor, federalist, whig: That is not one of the two major parties today.
    senate, house: The Senate and the House are the two parts of Congress.

- questions: [2008-048, 2025-063]
  answers:
    eighteen:
      - 18, 26 amendment
      - under/below/before 18, younger than 18 + $not
    poll tax:
      - $not, ban, abolish, end, illegal, outlaw, remove > pay, tax, fee, money, cost, charge + vote, poll, election
      - tax > banned, abolished, illegal, not allowed
      - vote is free, vote for free
    Any citizen:
      - woman, female, ladies, gender, both sexes, any/either sex, 19 amendment
      - $all > citizen
    any race:
      - race, racial, color, black, african american, former slaves, skin, 15 amendment
      - $not > matter, deny, stop, discriminate > race, color, skin
  neutral: 4 amendments
  wrongAnswers:
    speech, religion, $bearArms: That amendment is not about voting.
  disqualifiers:
    16, 17, 20, 21, 25, 35, 15/19 years: The voting age is eighteen.
    under/below 18, younger than 18, 18 and/or younger/under > can vote: The voting age is eighteen.
    only > men, male, women, white, rich, owners: Men and women of every race can vote.
    $must > pay: You do not have to pay to vote.
    green card, resident, noncitizen, non citizen, immigrant, children, tourist > can vote: Only adult citizens can vote in federal elections.
    women/black can not vote, one race, white race/men only:

- questions: [2008-049]
  answers:
    jury: jury, juror
    vote: vote, election, ballot, choose president/leaders
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    tax, obey/follow law, selective service: That duty is not only for citizens.
    $military, school, work:

- questions: [2008-050]
  answers:
    vote: vote, ballot, choose/elect president/leaders, participate/part in election, participate/part in federal election
    run for: $runForOffice
  unlistedAnswers:
    Serve on a jury: jury
    Have a U.S. passport: passport
  wrongAnswers:
    speech, religion, assembly, expression, press, petition, $bearArms: That right is not only for citizens.
    tax, work, drive, school, property, business:

- questions: [2025-064]
  answers:
    Citizens: citizen, citizenship, americans
  wrongAnswers:
    resident, green card, green card holder, immigrant, visa, noncitizen, non citizen, tourist, visitor: Only citizens can do these things.
    everyone/anyone/anybody living, everyone/anyone/anybody who lives: Only citizens can do these things.
    native/south/latin americans, american indians:
    citizens any/other/another country, $foreignCountry citizens, citizens $foreignCountry:
  disqualifiers:
    citizens and/or resident/immigrant/noncitizen/non/permanent/legal/green: Only citizens can do these things.

- questions: [2008-051, 2025-065]
  answers:
    expression: expression
    speech: $speech
    assembly: $assembly
    petition:
      - petition, grievance
      - complain, complaint, ask, request, write + government
    religion: $religion
    bear arms: $bearArms
  unlistedAnswers:
    Freedom of the press: press
  wrongAnswers:
    vote, $runForOffice, jury: Only citizens can vote in federal elections, run for federal office, or serve on a jury.
    passport, drive, job, health care, healthcare, housing, tax, free money/food/house:

- questions: [2008-052, 2025-066]
  answers:
    United States: america, us, country, nation, republic
    flag: flag, stars and stripes
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    president, president america/us/country, congress, government, party, $military, king: The Pledge is to the country, not to its leaders.
    constitution: New citizens promise to defend the Constitution in the Oath, not the Pledge.
    state/confederate/white flag, flag state, home/old/birth/native/other country, $foreignCountry, church:

- questions: [2008-053, 2025-067]
  answers:
    give up loyalty:
      - give up, renounce, leave, abandon, forget, stop, drop, end, quit, cut, reject, refuse, break, let go, $not > loyalty, loyal, allegiance, faithful + other, old, former, foreign, another, home, previous, first, birth, native, original, before
      - give up, renounce, abandon > other/old/former/foreign/home/previous/first/birth/native country
      - give up, renounce > loyalty, allegiance
    defend the: $protect, support, $obey, fight for + constitution
    obey the laws:
      - $obey, defend, support + law, rules
      - $not > break, violate > law
    military:
      - serve, join, go, be in, enlist, fight, service, enter, help + $military, war
      - bear/bare arms, fight for $america, defend/protect $america
    important work:
      - serve, help, work for, service to > $america
      - important/civilian work, national importance/service, noncombatant
    be loyal:
      - loyal, loyalty, faithful, true, allegiance > america, us, flag, new/to country/nation
      - be loyal/faithful
  wrongAnswers:
    vote, tax, english, job, jury, religion, language, family, never leave/travel: You named a promise that is not in the Oath of Allegiance.
    be loyal to president/party/king/$foreignCountry, loyalty to president/party/king, obey/serve/defend president: The Oath is to the country, not to a leader.
    keep/stay/remain/be loyal/loyalty to other/old/home/former/another/birth/native/both/family/boss:
    give up loyalty/allegiance to america/us, renounce loyalty/allegiance to america/us:

- questions: [2008-054]
  answers:
    eighteen:
      - 18
      - under/below 18, younger/less than 18 + $not
  wrongAnswers:
    21: The voting age was lowered from twenty-one in 1971.
    35: A President must be at least thirty-five years old.
    $number, under/below 18, younger/less than 18, 18 and/or younger/under, 18 months:
  neutral: 35 + be/become president, run

- questions: [2025-068]
  answers:
    Be born:
      - born, birth + america, us, here, country, soil, states, territory
      - by/from/at birth, birthright
    Naturalize:
      - naturalize, naturalise, naturalisation, n 400
      - apply, application, pass, take + citizenship, test, interview, exam, oath
      - apply + green card, years, resident, uscis
    Derive: derive, derivation, acquire, parent, mother, father
  wrongAnswers:
    buy, pay money/taxes, lottery, visa, driver license: That does not make a person a citizen.
    born in $foreignCountry, born in another/any/other country:

- questions: [2008-055, 2025-069]
  answers:
    vote: vote, ballot, participate/part in election, go to polls
    political party:
      - join, member, belong, part, register, be in, support, enter + party, democrats, republicans
    campaign:
      - campaign, canvass
      - help, volunteer, support, work for, donate + candidate, campaign
    civic group: civic, civil + group, organization, club, association
    community group:
      - community, neighborhood, local + group, organization, club, association, help, join, service, meeting, work
      - volunteer, pta, join group/organization
    opinion:
      - opinion, views, what you/i/we/they think, ideas, concerns, tell, feedback + $officials
      - give/share opinion, town hall/meeting, council/public meeting
    call Senators: call, phone + $officials
    Contact elected: contact, write, email, letter, talk, speak, meet, visit, message, reach + $officials
    support or oppose:
      - support, oppose, against, speak out/up, advocate, stand up + issue, policy, cause, law, idea, publicly, bill
      - protest, demonstrate, march, rally, petition
    run for office: $runForOffice
    newspaper: write, letter, send, article, opinion, publish + newspaper, editor, paper, news, magazine
  unlistedAnswers:
    Serve on a jury: jury
  wrongAnswers:
    tax, obey/follow law: That is a duty. This question asks for things that people choose to do.
    read/buy newspaper, watch tv/television/news, shopping, birthday party, go to party, gym, drive:

- questions: [2025-070]
  answers:
    Vote: vote, ballot
    Pay taxes: tax
    Obey the law:
      - $obey + law, rules
      - $not > break > law
    military: $military, enlist, fight for country, defend country
    Run for office: $runForOffice
    Work for:
      - work, job, employee, serve in + government, state, city, federal, county, public, post office
      - public/civil service/servant/office, police, firefighter
  unlistedAnswers:
    Serve on a jury: jury
    Volunteer: volunteer, community service
  wrongAnswerSets: [harmfulActions]
  disqualifiers:
    avoid, evade, cheat, break, refuse > tax, law:
    foreign/another/other army/military/government/country:
  wrongAnswers:
    attack/leave $military, run from:

- questions: [2025-071]
  answers:
    Required by law: law, legal, legally, illegal, mandatory, required, because we/you/they have to, because we/you/they must, obligatory, compulsory, jail, prison, punish, penalty
    fund the federal:
      - fund, finance, support, money, run, pay for, operate, function, work, need, help + government, country, nation
      - roads, schools, military, army, services, programs, highways, defense, social security, medicare, infrastructure, hospitals, bridges
    Constitution: constitution, 16 amendment, amendment 16
    Civic duty: duty, responsibility, obligation, good citizen, do part, fair share
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    vote, passport, refund, become citizen:
  disqualifiers:
    optional, voluntary, president rich:
    first/second/10/13/14/15/19/22 amendment: The 16th Amendment allows the income tax.
    illegal to pay, against law to pay, pay taxes is illegal:

- questions: [2008-056]
  answers:
    April 15: april + 15
  wrongAnswers:
    $month:
    $number, april 1/first:
  neutral: 2025/2026/2027/2028/2029/2030

- questions: [2008-057]
  answers:
    at age: 18
    between: 26, 25 + 18
  unlistedAnswers:
    From eighteen to twenty-six: eighteen twenty six, before 26
  neutral: 30 days
  wrongAnswers:
    $number, before/under 18:

- questions: [2025-072]
  answers:
    Required by law: law, legal, legally, illegal, mandatory, required, because we/you/they have to, because we/you/they must, obligatory, compulsory, jail, prison, punish, penalty, crime
    Civic duty: duty, responsibility, obligation, good citizen, do part
    draft fair:
      - fair, fairly, fairness, equal, same chance
      - in case, if, ready, when + draft, war, emergency, need soldiers
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    vote, license, passport, money, paid, insurance, social security, free college, jury duty:
  disqualifiers:
    optional, voluntary, unfair:
    illegal to register, against law to register:
