- questions: [2008-058, 2025-073]
  answers:
    freedom:
      - $freedom
      - $not > $freedom + england, europe, home, there, country, britain
    political liberty:
      - political + $freedom, rights, reasons
      - $selfGovernment
    religious freedom: $religion + $freedom
    economic opportunity:
      - economic, economy, opportunity, job, money, gold, land, rich, wealth, trade, business, farm, fortune, prosperity
      - better/new life/future/living, find/for/to work, poverty
    practice their religion:
      - $religion
      - can/could not, not allowed/able > $religion
    escape persecution:
      - persecution, oppression, mistreated, treated bad/badly
      - $escape + king, prosecution, punishment, abuse, tyranny, discrimination, government, danger, hurt
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    vacation, tourism, holiday, weather, visit, free slaves:
  disqualifiers:
    $communism:
    lose/escape freedom, escape from freedom:

- questions: [2008-059, 2025-074]
  answers:
    American Indians: indian, american indian, amerindian
    Native Americans: native, native american, indigenous, first nations/people/americans, tribe, aboriginal, cherokee, navajo, sioux, apache, iroquois
  wrongAnswers:
    pilgrim, colonist, british, english, spanish, french, columbus, viking, settler, puritan: They came from Europe.
    african, african american, slave: Africans were brought here after the Europeans arrived.
    mexican, chinese, cowboy, indians from india, native english:

- questions: [2008-060, 2025-075]
  answers:
    Africans: african, black
    from Africa: africa
  wrongAnswers:
    indian, native, european, asian, asia, europe, chinese, china, mexican, irish, british, india:
  neutral:
    - by europeans/british/english/spanish
    - europeans, british, english, spanish > take, bring, sell, buy, capture

- questions: [2025-076]
  answers:
    American Revolution: revolution
    Revolutionary War: revolutionary, revolutionary/revolution war
    Independence: war independence, war for independence, war for american independence, war american independence, independence war
  wrongAnswerSets: [wars]

- questions: [2008-061, 2025-077]
  answers:
    high taxes:
      - tax, taxation, taxis, tariff, overtaxed
      - $not > want, like > tax
      - pay, take, charge > too much, lot money, much money
    Taxation without:
      - taxation without representation, no taxation without representation
      - $not > representation, represented, voice, say in, vote
    stayed in:
      - $military + house, home
      - british + stay, live, sleep, take, use, occupy, in + house, home
      - quartering, boarding
    self-government:
      - $not, lack, want, for, to > $selfGovernment, own laws/rules/leaders/decisions
      - $not > $choose, make > leaders, government, laws
      - want, for, to be/get/have, $not > freedom, free, liberty
      - want, for, to be/get/have/gain > independence
      - $britain + unfair, unfairly, tyrant, tyranny, oppress, controlled everything, too much control/power
    Boston Massacre: massacre
    Tea Party: tea, boston party
    Stamp Act: stamp
    Sugar Act: sugar
    Townshend: townshend, townsend
    Intolerable: intolerable, coercive
  wrongAnswers:
    slavery, slave, free slaves: Slavery led to the Civil War.
    pearl harbor, oil, $communism, boston marathon, white house:
  disqualifiers:
    low tax, tax were low, tax were too low, want more/higher tax: The colonists thought the taxes were too high.
    french/spanish/german/mexican army/soldiers:

- questions: [2008-062, 2025-078]
  answers:
    Jefferson: $jefferson
  wrongAnswerSets: [presidents]
  neutral: help > adams, franklin, adams and franklin, franklin and adams

- questions: [2008-063, 2025-079]
  answers:
    July 4, 1776: july + 4 + 1776
  wrongAnswers:
    1787: The Constitution was written in 1787.
    $number:
    $month:
  neutral: 13 colonies/states

- questions: [2025-080]
  answers:
    Bunker Hill: bunker, bunker/banker hill
    Declaration of Independence: $declaration
    Crossing the Delaware:
      - cross + delaware, washington
      - trenton, delaware river
    Saratoga: saratoga
    Valley Forge: valley forge, forge
    Yorktown: yorktown, british/cornwallis surrender
  unlistedAnswers:
    Battles of Lexington and Concord: lexington, concord
    Boston Tea Party: tea party
  wrongAnswers:
    gettysburg, sumter, vicksburg, antietam, appomattox, emancipation, civil war, sherman: That was in the Civil War.
    pearl harbor, normandy, d day: That was in World War II.
    alamo, louisiana, declaration war:

- questions: [2008-064, 2025-081]
  answers:
    New Hampshire: new hampshire, hampshire
    Massachusetts: massachusetts
    Rhode Island: rhode/road/rode/rod island, rhode
    Connecticut: connecticut
    New York: new york, ny
    New Jersey: new jersey, jersey, nj
    Pennsylvania: pennsylvania
    Delaware: delaware
    Maryland: maryland
    Virginia: virginia
    North Carolina:
      - north carolina, carolina north
      - north > carolina
    South Carolina:
      - south carolina, carolina south
      - south > carolina
    Georgia: georgia
  wrongAnswers:
    $state: You named a state that joined the country later.
    $largeCity: A city is not a state.

- questions: [2008-065]
  answers:
    was written: constitution + $write, $create, sign, draw/drew up, born, adopt, agree, come up, produce, develop, prepare
    Founding Fathers: founding fathers, founders, framers, delegates + $write, $create, sign + constitution, it
  neutral: constitutional convention
  wrongAnswers:
    $declaration, independence: The Declaration of Independence was adopted earlier, in 1776.
    $billOfRights: The Bill of Rights was added later, in 1791.
  disqualifiers:
    cancel, abolish, destroy, burn, reject + constitution:

- questions: [2008-066]
  answers:
    '1787': 1787
  neutral: september 17, 17 september
  wrongAnswers:
    1776: The Declaration of Independence was adopted in 1776.
    $number:

- questions: [2025-082]
  answers:
    Constitution: $constitution
  wrongAnswerSets: [documents]
  neutral: constitutional convention

- questions: [2008-067, 2025-083]
  answers:
    Madison: $madison
    Hamilton: $hamilton
    Jay: jay, john jay/j
    Publius: publius
  wrongAnswerSets: [presidents]

- questions: [2025-084]
  answers:
    understand:
      - understand, explain, explanation, teach, clarify, describe, learn, educate, inform, know, tell about, tell people + constitution, new government
    supported passing:
      - support, promote, defend, argue for, convince, persuade, encourage, push, favor, advocate, urge + constitution
      - pass, passage, ratify, approve, accept, adopt, vote for, agree, say yes + constitution
      - ratification
  wrongAnswers:
    $declaration, independence: The Federalist Papers were about the Constitution.
  disqualifiers:
    $oppose, reject > constitution, ratification: The Anti-Federalists opposed the Constitution.

- questions: [2008-068, 2025-085]
  answers:
    diplomat:
      - diplomat, diplomacy, ambassador, envoy, treaty paris
      - represent, minister, negotiate, help, go, send + france, french
    oldest member: oldest, eldest, older, most old + convention, constitution, delegate, signer
    Postmaster: postmaster, post master/office, postal, mail
    Almanac: almanac, almanack, poor richard
    libraries: library
    Helped write: $write, sign, signer, help, work > $declaration
    Inventor: inventor, invent, electricity, lightning, bifocal, stove, kite, scientist
  unlistedAnswers:
    Founding Father: founding father
  wrongAnswerSets: [harmfulActions]
  disqualifiers:
    president: Benjamin Franklin was never President of the United States.
    bulb, lightbulb, telephone, airplane, car, internet, computer, television, radio: Someone else invented that.
  wrongAnswers:
    close > library, post office:

- questions: [2008-069, 2008-070]
  answers:
    Washington: $washington
  wrongAnswerSets: [presidents]

- questions: [2025-086]
  answers:
    Father of Our Country:
      - father + $america
      - founding father, founder $america
    First president: first, number 1 + president
    Continental Army:
      - general
      - lead, leader, command, commander, head, chief, charge + $military, $revolution, war
      - win, fight, beat, defeat + $revolution, british
      - cross + delaware
    Constitutional Convention: president, lead, leader, head, chair, charge + convention
  wrongAnswers:
    write + $declaration: Thomas Jefferson wrote the Declaration of Independence.
    father constitution: James Madison is the “Father of the Constitution.”
    postmaster general, attorney general, vice president, first secretary:
  disqualifiers:
    civil war, world war, vietnam, korea, 1812, free slaves: That was after Washington’s time.
    second/3/4/16 president: Washington was the first President.
    general/lead/commander british/confederate/union:

- questions: [2025-087]
  answers:
    Declaration of Independence: $declaration
    Third president: 3 + president
    Doubled the size:
      - louisiana
      - double, twice, bigger, larger, expand + size, $america, land, territory
      - buy, purchase + france, french, napoleon
    Secretary of State: secretary state, state secretary
    University of Virginia:
      - university, college + virginia, $create
      - uva
    Religious Freedom:
      - religious, religion + $freedom, statute, law
      - virginia statute/statue
  unlistedAnswers:
    Founding Father: founding father
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    write/father constitution: James Madison is the “Father of the Constitution.”
    $federalistPapers: Hamilton, Madison, and Jay wrote the Federalist Papers.
    treasury: Alexander Hamilton was the first Secretary of the Treasury.
    free slaves, declaration war:
    sell louisiana:
  disqualifiers:
    first/second/4/5/16 president: Jefferson was the third President.
    harvard, yale, alaska, university pennsylvania/texas/california/maryland:

- questions: [2025-088]
  answers:
    Father of the Constitution: father, $write, $create, architect + constitution
    Fourth president: 4 + president
    War of 1812: 1812
    Federalist Papers: $federalistPapers
  unlistedAnswers:
    Wrote the Bill of Rights: $billOfRights
    Founding Father: founding father
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    father country/nation: George Washington is the “Father of Our Country.”
    $declaration: Thomas Jefferson wrote the Declaration of Independence.
    treasury, anti federalist, anti federalist papers, civil war, world war:
  disqualifiers:
    first/second/3/5/16 president: Madison was the fourth President.

- questions: [2025-089]
  answers:
    Treasury: treasury, treasure, secretary/minister finance, finance secretary/minister, financial system
    Federalist Papers: $federalistPapers
    First Bank: bank
    Aide: aide, aid, assistant, assist, help, helper, right hand, work/serve for/with/under, advisor, secretary + washington, first president
    Continental Congress: continental congress
  unlistedAnswers:
    Founding Father: founding father
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    secretary state, $declaration: That was Thomas Jefferson.
    anti federalist, anti federalist papers, world bank, close bank, first president:
  disqualifiers:
    was president, was first/second/3/4/5 president: Alexander Hamilton was never President.
