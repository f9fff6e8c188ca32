- questions: [2008-071, 2025-090]
  answers:
    Louisiana: louisiana
    Louisiana Territory: louisiana territory
  wrongAnswers:
    alaska: The United States bought Alaska from Russia in 1867.
    florida: Florida came from Spain.
    texas, california, hawaii, oregon, canada, quebec, puerto rico, mexico, virginia, louisville:

- questions: [2008-072, 2025-091]
  answers:
    War of 1812: $warOf1812
    Mexican-American: $mexicanWar
    Civil War:
      - $civilWar
      - north + south
    Spanish-American: $spanishWar
  wrongAnswerSets: [wars]

- questions: [2008-073, 2025-092]
  answers:
    Civil War: civil war, war civil, civil, war secession
    between the States: war between states, war states
  wrongAnswerSets: [wars]

- questions: [2025-096]
  answers:
    Civil War:
      - $civilWar
      - north + south
      - union + confederacy, confederate
  wrongAnswerSets: [wars]

- questions: [2008-074]
  answers:
    slavery:
      - slavery, slave, enslaved, own/sell people, abolition
      - $not > want, like, agree, accept, allow > slavery, slave
    economic: economic, economy, money, tariff, financial, trade, cotton
    states' rights:
      - states + rights, writes, power, own laws/rules, decide, sovereignty
      - secession, secede
  wrongAnswers:
    tea, taxation without representation, $britain, stamp act: That led to the Revolutionary War.
    women/civil/gun/voting rights, religion, $communism, oil, immigration, pearl harbor, depression:

- questions: [2025-093]
  answers:
    Fort Sumter: sumter, fort sumter/summer/sumpter
    Emancipation Proclamation:
      - emancipation
      - $liberate + $slaves
      - end, abolish + slavery
    Vicksburg: vicksburg
    Gettysburg: gettysburg
    Sherman: sherman, march to sea
    Appomattox: appomattox, lee/south/confederate/confederacy surrender, surrender lee/south
    Antietam: antietam, sharpsburg
    Lincoln: lincoln + assassinated, kill, shoot, murder, die, death
  unlistedAnswers:
    Battle of Bull Run: bull run, manassas
    Battle of Shiloh: shiloh
  wrongAnswers:
    yorktown, bunker hill, saratoga, valley forge, trenton, tea party, $declaration, delaware: That was in the American Revolution.
    pearl harbor, normandy, d day: That was in World War II.
    alamo, kennedy:

- questions: [2008-075, 2025-094]
  answers:
    freed the slaves:
      - $liberate + $slaves, slavery
      - $stop, no more, illegal + slavery
      - emancipation, 13 amendment
      - let > slaves > go
    the Union:
      - save, preserve, keep, protect, hold, restore, maintain + union
      - keep, hold, bring, put + $america, states, north and south + together, united, one
      - $not, stop, prevent + $america, union, south + split, break, divide, separate, leave
      - save/unite/reunite/unify/preserve $america
    Civil War: lead, leader, president, win, guide, charge, commander, run, end + civil war
    16th president: 16 + president
    Gettysburg Address: gettysburg
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    $declaration, louisiana: That was Thomas Jefferson.
    write constitution, father country, soviet/labor/european union:
    lose > gettysburg, civil war:
  disqualifiers:
    first/second/3/4/6/14/15/17/18/60 president: Lincoln was the 16th President.
    lead/president south/confederacy/confederate: Lincoln led the Union, the North.
    world war, $revolution, 1812: Lincoln led the country during the Civil War.
    start/support/keep/own/sell/buy slavery/slaves, fight for slavery:
    slaves in $foreignCountry:

- questions: [2008-076, 2025-095]
  answers:
    freed the slaves:
      - $liberate + $slaves, slavery
      - $stop, no more, illegal, prohibit + slavery
      - no more/longer slaves, not slaves anymore
      - let > slaves > go
    in the Confedera: $liberate + $slaves + confederacy, confederate, rebel
    Southern states: $liberate + $slaves + south, southern
  wrongAnswers:
    from $britain, independence, colonies: That was the Declaration of Independence.
    vote:
  disqualifiers:
    in north/northern/africa/canada/mexico/england/europe: It freed slaves in most Southern states.
    start/allow/legalize/keep slavery, slavery legal, slave owners:

- questions: [2025-097]
  answers:
    14th: 14
  wrongAnswers:
    13: The 13th Amendment ended slavery.
    15: The 15th Amendment gave men of every race the vote.
    19: The 19th Amendment gave women the vote.
    $number, first amendment:
  neutral: 1868

- questions: [2025-098]
  answers:
    After the Civil War:
      - after, end, following, post > civil war
      - civil war > end, over, finish
    Reconstruction: reconstruction
    15th Amendment: 15
    '1870': 1870
  neutral: 1865
  wrongAnswers:
    1920, 19: Women got the vote in 1920, with the 19th Amendment.
    $number, world war, $revolution:
  disqualifiers:
    before/during civil war, before reconstruction: It was after the Civil War.

- questions: [2008-077]
  answers:
    women's rights:
      - woman, female, ladies + rights, vote, equal, suffrage, movement, freedom
      - fight/work/speak/march/campaign/advocate/activist/leader/protest for woman, help/defend woman, stand up for woman
      - suffrage, suffragist, suffragette, feminist
    civil rights:
      - $civilRights
      - $strive + equality
      - against, end, abolish > slavery
  wrongAnswerSets: [harmfulActions]
  wrongAnswers:
    flag: Betsy Ross is known for sewing a flag.
    nurse, red cross, underground railroad, bus:
  disqualifiers:
    $oppose woman/civil/equal/rights: She fought for those rights.
    first woman/female > president, senator, judge, justice, congress, fly, space, court:

- questions: [2025-099]
  answers:
    Anthony: anthony, susan anthony, susan b/be/bee anthony, susan b
    Stanton: stanton, elizabeth cady, elizabeth stanton, elizabeth cady stanton
    Truth: sojourner, truth, sojourner truth
    Tubman: tubman, harriet tubman
    Mott: mott, lucretia, lucretia mott
    Stone: stone, lucy stone
  wrongAnswers:
    rosa parks, eleanor, roosevelt, clinton, obama, harris, ginsburg, steinem, earhart, luther king: That person did not lead this movement in the 1800s.
    betsy ross, washington, abigail adams, lincoln, pocahontas, sacagawea:
    marc/mark anthony, sharon/emma/oliver stone:
