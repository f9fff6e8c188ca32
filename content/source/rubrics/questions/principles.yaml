- questions: [2025-001]
  answers:
    Republic: republic, republican government/form
    federal republic: constitution, federal + republic
    Representative democracy:
      - democracy, representative democracy, democratic government
      - representative government
      - $americans > $choose > representatives, leaders
  wrongAnswers:
    monarchy, king, kingdom, dictatorship: The United States has no king. The people elect their leaders.
    direct democracy: In the United States, the people elect representatives to make the laws.
    republican, republican/democratic party: That is a political party.
    capitalism: Capitalism is the economic system.
    $communism, socialist, parliamentary, oligarchy, theocracy, communist/socialist/banana republic:
    dominican/czech/islamic republic, republic $foreignCountry:

- questions: [2008-001, 2025-002]
  answers:
    Constitution: $constitution
  wrongAnswerSets: [documents]
  wrongAnswers:
    supreme court: The Supreme Court is the highest court, not a law.
    president, congress:
  neutral: constitutional convention

- questions: [2008-002, 2025-003]
  answers:
    the government:
      - $create, $define + government, branches
      - framework, foundation, plan, blueprint, basis, base, rules + government
      - how > government, country > work, run, organized, operate, function
    powers of government:
      - $define, give, limit, separate, set + power, authority + government, branch, congress, president
      - limit, separate, divide + power, government
      - what > government > can, can not, allowed
    parts of government: $define, $create, separate + part, branch + government, 3
    Protects:
      - $protect, give, grant, provide, $define + $rights
      - protect + $americans
  wrongAnswers:
    declare/announce independence, free/independence/freedom from $britain: The Declaration of Independence did that.
    declare war, free slaves, collect taxes, print money:
  disqualifiers:
    take away, remove, destroy, abolish, eliminate, overthrow, shut down > $rights, government:
    rights/protect $oneGroup, rights president/government, government rich:
    only + president, $oneGroup:
    $foreignCountry, british government:
  neutral: $not, from > take away, remove

- questions: [2008-003]
  answers:
    We the People: we/wee people, we are people
  wrongAnswers:
    in god we trust: “In God We Trust” is the national motto.
    life liberty, we hold, all men: Those words are in the Declaration of Independence.
    we citizens/americans/states/nation/government, for/by people:

- questions: [2025-004]
  answers:
    Self-government: $selfGovernment
    Popular sovereignty:
      - popular, people + sovereignty, sovereign
      - power, authority > from, belong, with, in hands, to, in > $americans
      - $americans > have, hold, own, keep, are source > power, authority, control, final say, last word
      - people power, power people
    Consent of the governed:
      - consent, permission, approval + governed, $americans
      - $americans > give, agree, allow, let + government
      - government > from, belong to, made/created/chosen/elected/run/controlled by, work for, serve, answer to > $americans
    govern themselves:
      - $americans > $choose, control, run, $create, own > government, leaders, laws, country, representatives, decisions
      - $americans > rule, in charge, boss, decide, are government, should/can/must/who govern
      - people/citizens/we govern
    social contract: social contract/contact/agreement, contract/agreement between
  disqualifiers:
    government/president/king control/rule/own/govern people/us/everything: The people control the government.
    president/king/government/congress have power, president/king/government/congress have all power: The power belongs to the people.
    only > rich, men, white, president, leaders, politicians:
    people > obey, serve, work for > king, president, government:

- questions: [2008-004]
  answers:
    change:
      change, modify, modification, alter, revise, revision, update, edit, fix, correction, adjust,
      improve, reform, rewrite
    addition:
      - add, addition, addendum, extra, supplement, attach, insert
      - new > part, rule, law, thing, article, section, right, text + constitution
      - something new, put > constitution
  wrongAnswers:
    $declaration, introduction, preamble, court case/decision, tax, election, speech:
  disqualifiers:
    change/addition president/flag/government/address/name/weather/money/anthem/house:
    change/addition to/in president/flag/declaration/government/address/weather/anthem/house/bible: An amendment changes the Constitution.
    climate/name/address change, add/addition state, add/addition new state:

- questions: [2025-005]
  answers:
    Amendments: amendment
    amendment process:
      - amendment process
      - congress + states + ratify, ratification, approve
  wrongAnswers:
    president, executive order, veto: The President cannot change the Constitution.
    supreme court, judges: The courts explain the Constitution. They do not rewrite it.

- questions: [2008-005]
  answers:
    Bill of Rights: $billOfRights
  wrongAnswerSets: [documents]
  wrongAnswers:
    preamble: The Preamble is the opening of the Constitution.
    civil/human rights:

- questions: [2025-006]
  answers:
    rights of Americans:
      - $rights + $americans, individual, personal, basic, fundamental, human, civil
      - freedom, liberty, rights
      - free speech
      - $americans > from government
    rights of people living: $rights + $people > live, here, in america
  neutral: $billOfRights
  wrongAnswerSets: [unrelatedNames, harmfulActions]
  wrongAnswers:
    border, money, economy, environment, land:
  disqualifiers:
    rights/power/protect government/president/congress/king/animals/police/companies/military/politicians: The Bill of Rights protects people from the government.
    government/president/congress/animal rights:

- questions: [2008-006]
  answers:
    speech: $speech, expression, opinion
    religion: $religion
    assembly: $assembly
    press: press, newspaper, media, news, journalist, journalism, publish
    petition:
      - petition, grievance, redress
      - complain, complaint, ask, request, write + government
  wrongAnswers:
    $bearArms: The right to bear arms is in the Second Amendment.
    vote: Voting rights are in later amendments.
    trial, jury, lawyer, silent, privacy, search: That right is not in the First Amendment.
    life, happiness: That right is in the Declaration of Independence.

- questions: [2008-007, 2025-007]
  answers:
    twenty-seven: 27
  neutral:
    - first 10
    - 10 + $billOfRights
  wrongAnswerSets: [numberModifiers]
  wrongAnswers:
    10: The first ten amendments are only the Bill of Rights.
    $number:

- questions: [2008-008]
  answers:
    announced: announce, proclaim, tell + $independence
    declared: declared + $independence
    is free:
      - free, freedom, liberate, separate, split + $america, we, they, them, people, colonies, $britain, give, get
      - break away/free/from/up/with, own/new country/nation
      - independence + $america, we, colonies, $britain, give, get, make, say
      - $not > part, belong, under, colony, ruled, controlled, obey, want + $britain
      - leave, cut ties, goodbye > $britain
  neutral: declaration independence
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    set up government, create government: The Constitution set up the government.
  disqualifiers:
    from $foreignCountry, independence for $foreignCountry, independence from america/us: The colonies belonged to Great Britain.
    slave, slavery: The Emancipation Proclamation freed slaves, in 1863.
    freedom speech/religion/press: That freedom is in the First Amendment.

- questions: [2025-008]
  answers:
    free from British:
      - free, freedom, liberate, separate, split + $america, we, they, them, people, colonies, $britain, give, get
      - break away/free/from/up/with, own/new country/nation
      - independence + $america, we, colonies, $britain, give, get, make, say, announce, declared
      - $not > part, belong, under, colony, ruled, controlled, obey + $britain
      - $britain > $not > control, rule, boss, own
      - leave, cut ties, end > $britain
    created equal:
      - $equality
      - $all, people + same
    inherent rights:
      - rights + inherent, natural, unalienable, inalienable, born, basic, human, god, $americans, $define, identify, give
      - life + liberty, happiness
      - pursuit happiness
    individual freedoms: individual, personal, identify, list + freedom, liberty
  neutral: declaration independence
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    set up government, create government, supreme law, 3 branches: That is the Constitution.
    $billOfRights, amendment: The Bill of Rights is part of the Constitution.
    right to vote:
  disqualifiers:
    only + $oneGroup: It says all people are created equal.
    from $foreignCountry: The colonies belonged to Great Britain.
    slave, slavery: The Emancipation Proclamation freed slaves, in 1863.

- questions: [2025-009, 2025-011]
  answers:
    Declaration of Independence: $declaration
  wrongAnswerSets: [documents]

- questions: [2008-009]
  answers:
    life: life, live, alive
    liberty: liberty, freedom, free
    pursuit of happiness: happiness, happy, pursuit/pursue happiness
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    freedom/free speech/religion/press/assembly/expression, speech, religion, press: Speech, religion and the press are in the First Amendment.
    $bearArms, vote, property, education, trial, justice, work, money, wealth:

- questions: [2025-010]
  answers:
    Equality:
      - $equality
      - $all, people + same
    Liberty: $freedom
    Social contract:
      - social contract/contact/agreement/compact
      - agreement, contract, deal + people + government
    Natural rights:
      - natural, unalienable, inalienable, inherent, human, basic, individual, born, god, birth + rights
      - $people > have rights
      - pursuit happiness, life
    Limited government:
      - limit, restrict, small + government
      - government > $not > $tooPowerful, everything, whatever, anything
      - checks + balances
      - separation powers
    Self-government:
      - $selfGovernment, popular sovereignty, consent governed, democracy
      - people > rule, have power, choose/elect government/leaders
  wrongAnswerSets: [unrelatedNames]
  wrongAnswers:
    monarchy, king, slavery, $communism, taxes, dictatorship, unlimited/big government:
    social security/media, natural resources:

- questions: [2008-010]
  answers:
    practice any religion:
      - $religion + any, whatever, whichever, whoever, want, choose, choice, pick, own, like, wish, prefer, decide, up to you, different, way
      - can, may, allowed, free to, right to > $religion, christian, muslim, catholic, buddhist, atheist
      - can, may, allowed, free to, right to > practice > want, like, choose, whatever, freely
      - $not > force, tell, make, punish, impose, stop, control, decide, choose + $religion
      - practice, believe, have religion, religious, church > or not/no/none
      - not have/need to > $religion, practice
      - no official/state/national religion
      - $not > tell, force, say, choose, decide > $must > $religion, practice
  disqualifiers:
    $must > $religion, practice, christian, catholic: Nobody has to practice a religion.
    government/president/state/congress choose/pick/decide/tell/select: The government cannot choose a religion for you.
    only > one, christian, christianity, catholic, approved: You can practice any religion.
    same religion/church, religion is illegal/banned/forbidden, religion is not allowed:
    say what/anything/whatever: That is freedom of speech.

- questions: [2008-011, 2025-012]
  answers:
    capitalis: capitalism, capitalist, capitalistic, capitalismo, capital economy/system
    market: market, free market/enterprise/economy, private enterprise/business/ownership, supply and demand
  wrongAnswers:
    $communism, socialist: In that system, the government controls most businesses.
    command/planned/controlled economy, feudal, feudalism, barter, stock/black market:
    democracy, republic: That is a form of government.

- questions: [2008-012, 2025-013]
  answers:
    Everyone must:
      - $all, $americans, you, $must + $obey, under, accountable + law, rules
      - $all + $obey > it, them
      - law, rules + apply, same, equal + $all, rich and poor
      - equal > before, under, front, eyes > law
      - law for everyone/all, law is for everyone/all, follow/obey law
      - nobody > break, ignore, escape, disobey > law
      - law > above, over, higher, stronger > $all, $leaders, government
    Leaders must:
      - $leaders + $obey, under, accountable, apply + law, rules
      - $leaders > $not > break, ignore > law
    Government must:
      - government + $obey, under, accountable, apply + law, rules
      - government > $not > break, ignore > law
    No one is above: $not > above, over, higher, bigger, beyond, up, exempt, outside, top, more important/powerful, stronger, better > law, it
  disqualifiers:
    only > $people, poor, immigrants, some, $leaders: The law applies to everyone.
    except, but not > $leaders, government, rich: Leaders must obey the law too.
    $leaders, government, rich > not have/need to, not follow/obey, can ignore/break, is above: Leaders must obey the law too.
    follow/obey president/king/leader/ruler:
    some people > $must: The law applies to everyone.

- questions: [2025-014]
  answers:
    Declaration of Independence: $declaration
    Articles of Confederation: articles confederation/confederacy/federation, confederation
    Federalist Papers: $federalistPapers
    Anti-Federalist Papers: anti federalist, anti federalist papers, antifederalist
    Virginia Declaration: virginia + declaration, rights, declaration/bill rights
    Fundamental Orders: fundamental orders, orders connecticut, connecticut orders
    Mayflower Compact: mayflower
    Great Law of Peace: iroquois, law peace, great law
  unlistedAnswers:
    Magna Carta: magna carta/charta
    English Bill of Rights: english bill rights
  wrongAnswers:
    emancipation, gettysburg: That came long after the Constitution, during the Civil War.
    $billOfRights: The Bill of Rights was added after the Constitution was written.
    declaration war/human, pledge allegiance, monroe doctrine, communist manifesto:

- questions: [2008-014, 2025-015]
  answers:
    checks and balances:
      - check, cheque, czech + balance
      - check, watch, control, limit, balance, stop, block, oversee, monitor + each other, one another, other branch/2/ones, others
      - balance + power, government, branch, keep
    separation of powers:
      - separate, divide, division, split, share, spread, distribute + power, authority
      - each, branches > own, different > power, job, role
    too powerful:
      - not, no, nobody, none, never > $tooPowerful
      - $not > one, branch, part, person, group, single > $tooPowerful
      - prevent, avoid, stop, keep, limit > $tooPowerful
  wrongAnswers:
    separation church: That keeps religion and government apart.
    $military, police, faster, money:
  disqualifiers:
    president > have/get/keep/give all/more/most power, is most powerful: No branch has all the power.
    give/make president > power, powerful, stronger: No branch has all the power.
