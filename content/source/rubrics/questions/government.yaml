- questions: [2008-013]
  answers:
    Congress: $congress, senate, house representatives
    legislative: $legislature
    President: $president, presidential
    executive: executive
    courts: court, supreme court, judges
    judicial: judicial, judiciary, justice branch
  wrongAnswers:
    $military, police, fbi, irs, post office: That is not one of the three branches.
    democrat, republican, party: A political party is not a branch of government.
    bank, media, church, state, governor:

- questions: [2025-016]
  answers:
    Congress, president:
      parts:
        Congress: $congress
        the President: $president
        the courts: court, supreme court, judges
    Legislative:
      parts:
        the legislative branch: $legislature, $congress, senate and house, house and senate
        the executive branch: executive, $president, presidential, white house
        the judicial branch: $judiciary
  wrongAnswers:
    $military, police, media, church: You named something that is not a branch of government.
    state, local, democrat, republican:

- questions: [2008-015]
  answers:
    President: $president
  wrongAnswerSets: [offices]
  neutral: and cabinet

- questions: [2025-017]
  answers:
    Executive: executive
  wrongAnswerSets: [branches]
  wrongAnswers:
    military, all 3:

- questions: [2008-016, 2025-018]
  answers:
    Congress: $congress
    Senate and House: $senate + $house
    legislature: legislature, lawmakers
    Legislative: legislative
  wrongAnswers:
    $president, executive, white house: The President signs bills, but does not make laws.
    $judiciary: The courts review and explain laws.
    state legislature/congress/government/senate, states, governor: States make only state laws.
    cabinet, police, lawyers:
    congress $foreignCountry:

- questions: [2008-017, 2025-019]
  answers:
    Senate and House:
      parts:
        the Senate: $senate
        the House: $house
  wrongAnswers:
    white house, $president, cabinet, executive: The President and the White House are not part of Congress.
    $judiciary: The courts are the judicial branch.
    democrat, republican: Democrats and Republicans are political parties.
    house lords/commons, parliament, governor:

- questions: [2025-020]
  answers:
    Writes laws:
      - $write, $create, pass, vote, approve, enact, propose, change, do + $law
      - to legislate, lawmaking, rights laws
    Declares war: declare, start, authorize, decide, approve, announce, go to, vote, make + war
    federal budget:
      - budget, spending, appropriation, purse
      - decide, control, approve, manage, plan + money
  unlistedAnswers:
    Sets taxes: collect, raise, set, levy, impose, make, power to + taxes
    Impeaches officials: impeach
    Coins money: coin, print + money
    Overrides a veto: override + veto
    Regulates commerce: regulate + commerce, trade
  wrongAnswerSets: [branchDuties]
  wrongAnswers:
    appoint/nominate judges, pardon: That is a power of the President.
    write books/newspapers/letters:
    license: The states give licenses.
    bill rights:

- questions: [2008-018, 2025-021]
  answers:
    one hundred: 100, one hundred two for/from/per/each/in
  neutral:
    - 2 + each/every/per state, times
    - 50 states/times, times 50
  wrongAnswerSets: [numberModifiers]
  wrongAnswers:
    435: The House of Representatives has 435 voting members.
    50: There are 50 states, and each has two senators.
    2: Two is the number for each state.
    $number:

- questions: [2008-019, 2025-022]
  answers:
    six: 6
  wrongAnswerSets: [numberModifiers]
  wrongAnswers:
    4: Four years is the President’s term.
    2: Two years is a representative’s term.
    life: Supreme Court justices serve for life.
    $number, 6 months/weeks/days/terms:

- questions: [2008-021, 2025-024]
  answers:
    four hundred thirty-five: 435
  wrongAnswerSets: [numberModifiers]
  wrongAnswers:
    100: The Senate has 100 members.
    $number:

- questions: [2008-022, 2025-025]
  answers:
    two: 2, couple years, every other year
  wrongAnswerSets: [numberModifiers]
  wrongAnswers:
    4: Four years is the President’s term.
    6: Six years is a senator’s term.
    life: Supreme Court justices serve for life.
    $number, 2 months/weeks/days/terms:

- questions: [2025-026]
  answers:
    public opinion:
      - public/people/voter/popular/citizen opinion/will/wishes/needs/views/voice
      - close, closer, closely, follow, listen, respond, responsive, reflect, accountable, answer to, touch, connected, near, hear, attention, responsible + $people, opinion, community, district
      - opinion/will/wishes/needs/views/voice $people
      - what > $people > want, think, need, feel, say
      - $americans > change, replace, remove, vote out, vote them out, judge, check + often, quickly, faster, sooner, soon, quick, fast, frequently
  wrongAnswers:
    less important/power/experience/work, younger, save money, paid less, more them:
  disqualifiers:
    ignore, avoid > $people, opinion:
    president/party/senator opinion, follow president/senate:

- questions: [2025-027]
  answers:
    Two: 2
  neutral:
    - 100 + total, all, altogether, together, senate has
    - 50 states
  wrongAnswers:
    100: One hundred is the number for the whole Senate.
    population, depends: Population decides the number of representatives, not senators.
    $number, 1 or 2:

- questions: [2025-028]
  answers:
    Equal representation:
      - equal, fair, fairness, fairly, evenly
      - same + power, voice, vote, say, representation, represent, weight, rights, number, amount, importance, treated, small, big
      - small, smaller, little + voice, power, protect, say, represent, representation, count, heard
      - balance + states
      - $not > state > more/less/much power/voice/votes, stronger, powerful
      - all/every/each state > same
      - big, large, bigger > $not > control, dominate, more power, too much power, all power
    Great Compromise: compromise
  wrongAnswers:
    missouri/fifths compromise: That compromise was about slavery.
    because population, because state population, based on population, more people: Population decides the number of representatives.
    democrat, republican, each party, woman:
    backup, absent:

- questions: [2008-024, 2025-031]
  answers:
    people of:
      - $people, all, us + state
      - $people + $state
      - state
    Citizens of: citizens + state
  wrongAnswers:
    district: A member of the House represents a district.
    president, party, congress, governor, state government/legislature/governor/capital/police, rich/some/half people, other/another state, city, county:
    whole/entire country/nation, all/50 states, people america/country, people in america/country: A senator represents one state.
  disqualifiers:
    only > voted, rich, party, men, supporters, democrats, republicans: A senator represents everyone in the state.
    who/that voted for: A senator represents everyone in the state.
    governor/government state:

- questions: [2025-032]
  answers:
    Citizens from their state:
      - $people, we, us + state, $state
      - voters, constituents
  wrongAnswers:
    legislature, legislators, state government: State lawmakers chose senators until 1913. Now citizens do.
    district: Citizens of a district elect a member of the House.
    electoral college, electors: The Electoral College elects the President.
    president, governor, congress, house, supreme court, whole/entire country, other/another state:

- questions: [2025-033]
  answers:
    Citizens in their: citizens + district
    People:
      - $people + district, area
      - district, constituents, constituency
  wrongAnswers:
    whole/entire state, people state, people in state, citizens state: A senator represents the whole state.
    president, party, whole/entire country, district attorney/court, school district, dc, other/another/all districts:

- questions: [2025-034]
  answers:
    district:
      - $people, we, us + district, area
      - district, constituents
  wrongAnswers:
    whole/entire state: Citizens of the whole state elect senators.
    electoral college, electors: The Electoral College elects the President.
    president, governor, senate, legislature, district attorney/court/judge, dc, other/another/all districts:

- questions: [2008-025, 2025-035]
  answers:
    population:
      - population, populous, populated, census, crowded
      - number, amount, how many, depend, based, count + $people
    more people: $more, $fewer + $people
  wrongAnswers:
    land, area, territory: The number depends on people, not on land.
    money, rich, richer, taxes, older, more power/senators:
  disqualifiers:
    rich/richer/important/old/smart people:
    they have fewer/less people, because fewer/less people, they have smaller population: More people means more representatives.
    because population is $fewer: More people means more representatives.

- questions: [2008-026, 2025-036]
  answers:
    four: 4
  neutral:
    - 2 terms/times
    - 8 + total, maximum, max, up to, twice, again
  wrongAnswerSets: [numberModifiers]
  wrongAnswers:
    6: Six years is a senator’s term.
    2: Two years is a representative’s term.
    8: Eight years is two terms.
    $number, 4 months/weeks/days/terms, life:

- questions: [2008-027]
  answers:
    November: november
  wrongAnswers:
    january: The President takes office in January.
    $month:

- questions: [2025-037]
  answers:
    22nd Amendment:
      - 22 + amendment
      - constitution + say, limit, amendment, require, allow, in, because
    too powerful:
      - $not, prevent, avoid, stop, keep from, keep him/president/them/anyone/one, limit, otherwise > $tooPowerful
      - $not > want, stay, become, have, get, hold, keep > $tooPowerful, forever, too long, for life
      - too powerful/strong, too much power
  wrongAnswers:
    old, tired, tradition:
  disqualifiers:
    first/second/10/12/13/14/15/16/19/20/21/23/24/25/26/27 amendment: The 22nd Amendment sets the limit of two terms.
    make/give president/him > power, powerful:
    so he/president/they can become/be/get/have > $tooPowerful:

- questions: [2008-030, 2025-040]
  answers:
    Vice President: $vicePresident
  wrongAnswerSets: [offices]
  wrongAnswers:
    $speaker: The Speaker is next only if the Vice President cannot serve either.

- questions: [2008-031]
  answers:
    Speaker: $speaker, speaker congress, leader/head house, leader/head house representatives
  wrongAnswerSets: [offices]
  wrongAnswers:
    speaker senate, senate speaker, speaker white house:

- questions: [2025-041]
  answers:
    Signs bills:
      - sign, approve, signature + $law
      - sign > make law
    Vetoes bills:
      - veto, veto $law, vito, beto
      - reject, refuse, block, say no, turn down, stop, deny, cancel + $law
    Enforces laws:
      - enforce, execute, carry out, implement, apply + $law
      - make sure, ensure + $law + $obey
    Commander in Chief:
      - commander, commander in chief
      - command, lead, leader, control, charge, head, chief, boss, run, direct, order, send + $military
    Chief diplomat:
      - diplomat, diplomacy, treaty, foreign policy/relations/affairs
      - talk, meet, negotiate, deal, represent, speak, work + other/foreign countries/nations/leaders/governments, world, abroad
    Appoints federal judges: appoint, nominate, $choose, name, put, hire + judge, justice, supreme court
  unlistedAnswers:
    Grants pardons: pardon
    Issues executive orders: executive order
    Appoints the Cabinet: appoint, nominate, choose, pick + cabinet, ambassador, secretary
  wrongAnswerSets: [branchDuties]
  wrongAnswers:
    print money, change constitution, chief justice, appoint senators/governors:

- questions: [2008-032, 2025-042]
  answers:
    President: $president
  wrongAnswerSets: [offices]
  wrongAnswers:
    general, admiral, joint chiefs, pentagon: Military leaders take orders from the Commander in Chief.

- questions: [2008-033, 2008-034, 2025-043, 2025-044]
  answers:
    President: $president
  wrongAnswerSets: [offices]

- questions: [2025-045]
  answers:
    President: $president
  wrongAnswerSets: [offices]
  wrongAnswers:
    senate: The Senate confirms judges, but does not appoint them.
  neutral: senate + confirm, approve, approval, consent, agree

- questions: [2025-046]
  answers:
    President: $president, white house
    Cabinet: cabinet, secretary, attorney general
    departments and agencies: department, agency, fbi, cia, irs, epa, uscis, nasa, fema, homeland security
  unlistedAnswers:
    Vice President: $vicePresident
  wrongAnswers:
    $congress, senate, house, legislative, speaker: Congress is the legislative branch.
    court, judge, judicial, chief justice: The courts are the judicial branch.
    fire/police department, department store, travel agency, governor, mayor:
    kitchen cabinet, department motor:

- questions: [2008-035, 2025-047]
  answers:
    advises:
      - advise, advice, advisor, advisory, counsel, consult, recommend, suggest, guidance
      - help, assist, guide, support + president, him + decide, decision, choose, what to do, ideas, problems, run, govern, job, work
      - give, offer, share, tell, provide + opinion, ideas, information, what to do, what they think + president, him
      - help/guide/assist president
  wrongAnswerSets: [branchDuties, harmfulActions]
  wrongAnswers:
    elect/choose/replace/impeach president, furniture, store, dishes:
  disqualifiers:
    president advise them/cabinet, president give them/cabinet, advice from president, ask president for: The Cabinet advises the President.
    advise/advice congress/senate/court/supreme/governor/states/people/judges: The Cabinet advises the President.
    advise/advice to congress/senate/court/supreme/governor/states/people/judges: The Cabinet advises the President.

- questions: [2008-036, 2025-048]
  answers:
    Agriculture: agriculture, farming
    Commerce: commerce
    Defense: defense, defence, war
    Education: education
    Energy: energy
    Health and Human Services: health, health and human services, human services, hhs
    Homeland Security: homeland, homeland/home security, dhs
    Housing and Urban Development: secretary/department housing, housing secretary, urban development, housing and urban, hud
    Interior: interior
    Labor: labor, labour
    Secretary of State: state, estate
    Transportation: transportation
    Treasury: treasury, treasure
    Veterans Affairs: veterans, veterans affairs
    Attorney General: attorney general, general attorney, secretary/department justice
    Vice: $vicePresident
    Environmental Protection Agency: environmental protection, epa, e p a
    Small Business Administration: small business, sba
    Central Intelligence Agency: central intelligence, cia, c i a
    Management and Budget: management and budget, omb, budget director
    National Intelligence: national intelligence, dni
    Trade Representative: trade representative/rep
  wrongAnswers:
    $speaker, senator, congress, congressman, representative, majority leader: Members of Congress are not in the Cabinet.
    chief justice, judge, supreme court: Judges are not in the Cabinet.
    governor, state governor/senator, mayor, first lady, press secretary, postmaster, surgeon general:

- questions: [2025-049]
  answers:
    decides who is elected:
      - $choose, make, name > president
      - president > is/get elected/chosen/picked/selected/decided
      - president/presidential election
      - who > win, become, will be, is next, get to be > president, presidency, presidential, election
      - $choose + winner, presidential election
      - 270 + win, president
    compromise: compromise, balance, middle, mix + popular, people, congress, congressional
  wrongAnswers:
    university, school, student, study, education, teach, degree: The Electoral College is not a school.
    choose/elect/pick/select senator/congress/judge/governor/representative/supreme/cabinet: The Electoral College elects only the President and the Vice President.
    make law, advise/impeach/remove president:

- questions: [2025-050]
  answers:
    Supreme Court: $supremeCourt, chief justice, justices
    Federal Courts: court, federal court/judge, district/appeals/appellate/circuit court, court appeals
  wrongAnswers:
    $congress, senate, house, legislative: Congress is the legislative branch.
    $president, cabinet, executive, department justice, justice department, attorney general, fbi: That is in the executive branch.
    police, tennis/food/basketball court, supreme law:
    state/county/city/local/traffic/family court: That court is not a federal court.

- questions: [2008-037, 2025-051]
  answers:
    reviews laws:
      - review, check, examine, look at/over, study, evaluate, analyze, revise, go over + $law, them
      - judge $law
    explains laws:
      - explain, interpret, interpretation, clarify, explanation + $law, constitution, them
      - what > $law, constitution > mean, say
      - meaning + $law, constitution
    resolves disputes:
      - resolve, solve, settle, decide, judge, hear, fix, handle, rule on, decision + dispute, disagreement, conflict, case, argument, problem, fight, lawsuit, disagree, trial
      - decide, say > who, someone, somebody > right, guilty, wrong, break law
    against the:
      - unconstitutional, judicial review, strike down
      - decide, check, see, say, determine, make sure, judge, tell, rule, look + $law + constitution, legal, valid, fair, okay, allowed
      - $law > against, violate, follow, agree, break > constitution
  wrongAnswerSets: [branchDuties]
  wrongAnswers:
    arrest, collect taxes, print money, advise/elect president, write/change constitution:
    law school, law in school:

- questions: [2008-038, 2025-052]
  answers:
    Supreme Court: $supremeCourt
  wrongAnswerSets: [courts]
  wrongAnswers:
    congress, senate, white house:

- questions: [2008-039, 2025-053]
  answers:
    nine: 9
  neutral: 8 + associate, chief, other
  wrongAnswerSets: [numberModifiers]
  wrongAnswers:
    5: Five justices are a majority of the Court.
    12: Twelve is the usual size of a jury.
    $number:

- questions: [2025-054]
  answers:
    Five: 5, 5 of 9, 5 out 9, 5 from 9, 5 to 4
  neutral: out/from/are/have/majority 9
  wrongAnswers:
    9: Nine is the number of seats. A case needs only a majority.
    $number:

- questions: [2025-055]
  answers:
    life:
      - life, 4 life, whole/entire/rest/all lives, forever, lifelong, permanent
      - until, till, til, to > die, death, dead, pass away
      - as long as > want, alive, like, wish, can
      - no limit, no term/time limit, good behavior
    Lifetime: lifetime, life time
    retirement: retire, resign, step down, quit
  wrongAnswers:
    4 years: Four years is the President’s term.
    6 years: Six years is a senator’s term.
    $number:
  disqualifiers:
    until > president, election:
    retire at/age/after > $number:
    years then retire, years and then retire:

- questions: [2025-056]
  answers:
    independent:
      - independent, impartial, neutral, unbiased, nonpartisan, fair, fairly, objective, freely
      - $not, free, away, out, above, separate, avoid > politics, politician, party
      - $not > worry, afraid, fear, need, have to, think, care, depend, run, face, scared + election, reelection, vote, voters, job, fired, campaign, popular, removed, politics, president
      - $not > fire, remove, lose job
      - only, focus > law, constitution
    outside (political) influence:
      - $not, limit, avoid, prevent, reduce, stop, free, protect, less, away, keep > influence, pressure, control, interference, bribe, corruption, push, buy, affect, manipulate, threaten
      - politics, politician, party > $not > matter, change, decide, tell, force
  wrongAnswers:
    old, wise, experience, salary, money, hard to find/replace:
    dependent:
  disqualifiers:
    loyal to, help, support, obey, follow, serve > president, party: Justices must be independent of politics.

- questions: [2008-041, 2025-058]
  answers:
    print: print, make, create, issue, produce, control + money, currency, dollar, cash, banknote
    Mint coins: mint, coin
    declare war: declare, start, go to, make, decide, announce, wage, call + war
    create an army: $create, raise, have, maintain, keep, control, run, command, provide + $military, national defense
    make treaties:
      - treaty, treatise
      - agreement, deal, pact, negotiate, peace + country, nation, foreign, international
    foreign policy:
      - foreign/international policy/affairs/relations, diplomacy
      - relations, relationship + other countries
  unlistedAnswers:
    Control immigration: immigration, naturalization
    Run the post office: post office, postal
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    license, school, education, police, fire department, zoning, land use: That power belongs to the states.
    print newspaper/books:

- questions: [2008-042, 2025-059]
  answers:
    schooling: school, education, teach, teacher
    protection: police, protection, law enforcement, cops, troopers, policemen
    safety: safety, fire, firefighter, firemen, fireman, keep people/us safe
    license:
      - license, licence, dmv
      - driver, driving + permit, id, test, card, permission
    zoning:
      - zoning, building permit
      - where, what > build
      - land + use, used, usage, approve, decide, control
  unlistedAnswers:
    Run elections: run/hold/conduct elections
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    money, coin, currency, war, army, military, treaty, foreign policy: That power belongs to the federal government.
    protect country/nation/border/president: That power belongs to the federal government.
    passport, visa, green card, immigration, citizenship, post office: That power belongs to the federal government.
    start fire:
    close > school:

- questions: [2025-060]
  answers:
    powers not given:
      - $not > federal, national, constitution, listed, given, written, delegated, mentioned > states, people
      - $not > federal, national, constitution > belong, go, stay, is for, left, reserved, keep > states, people
      - federal, national, constitution > $not > states, people
      - states, people > power, rights, everything, anything, whatever, what > $not > federal, national, constitution, listed, given
      - states, people > power, rights, everything, anything, whatever, what > federal, national, constitution > $not
      - other, rest, remaining, leftover, left, reserved, else, extra + power, rights, federal + states, people
      - states rights
      - limit + federal + states
      - give, keep, leave, protect > power > states
      - divide, share, split + power + federal + states
  wrongAnswers:
    speech, religion, $bearArms, vote, slavery, trial: That is in another amendment.
  disqualifiers:
    $not > states > belong, go, is for, stay > federal, president, congress: The states or the people keep the other powers.
    all power > federal, president, congress:
    belong/go to president/congress/king/military/courts/supreme:
