# Facts that users confuse with each other, as `pattern: explanation`.
# A set can include a question's right answer: where both match the same words, the right one wins.

documents:
  $declaration: The Declaration of Independence said the colonies were free from Britain.
  $constitution: The Constitution sets up the government.
  $billOfRights: The Bill of Rights is the first ten amendments.
  articles confederation, confederation: The Articles of Confederation came before the Constitution.
  $federalistPapers: The Federalist Papers were articles that supported the Constitution.
  emancipation, emancipation proclamation: The Emancipation Proclamation freed slaves in 1863.
  mayflower, magna carta, bible, gettysburg, ten commandments, treaty paris, pledge allegiance:
  declaration war/rights/human, state/$foreignCountry constitution, constitution state:

offices:
  $president: The President leads the executive branch.
  $vicePresident: The Vice President is first in line after the President.
  $speaker: The Speaker leads the House of Representatives.
  $congress, senate, house representatives, representatives: Congress makes federal laws.
  chief justice, supreme court, court: The courts review and explain laws.
  secretary, cabinet, attorney general: The Cabinet advises the President.
  governor: A governor leads one state.
  mayor, king, prime minister, president $relative, first lady, president pro, police:
  former/last/previous/ex president, president $foreignCountry, vice principal/chairman:

branches:
  legislative, $congress, senate: The legislative branch is Congress. It makes laws.
  executive: The executive branch is led by the President. It carries out laws.
  $judiciary: The judicial branch is the courts. It reviews laws.

courts:
  district/appeals/appellate/circuit/superior court, court appeals: That court is below the Supreme Court.
  state court, state supreme court, supreme court $state, $state supreme court: State courts are not federal courts.
  county/city/local/traffic/family/immigration/tennis/food/international court:
  supreme law/leader/commander/congress/council/house:

branchDuties:
  make/write/create/pass law/bill, make/write/create/pass new/federal law: Congress makes laws.
  sign/veto law/bill, veto: The President signs and vetoes bills.
  enforce/execute law, carry out law: The executive branch enforces laws.
  review/explain/interpret law: The courts review and explain laws.
  declare war: Congress declares war.
  command/lead/control military/army, commander in chief: The President commands the military.

presidents:
  $washington: George Washington was the first President.
  $jefferson: Thomas Jefferson wrote the Declaration of Independence and was the third President.
  $madison: James Madison was the fourth President.
  lincoln, abraham lincoln: Abraham Lincoln was President during the Civil War.
  wilson, woodrow wilson: Woodrow Wilson was President during World War I.
  $franklinRoosevelt: Franklin Roosevelt was President during the Great Depression and World War II.
  theodore/teddy/ted roosevelt: Theodore Roosevelt was President from 1901 to 1909.
  benjamin/ben franklin, franklin: Benjamin Franklin was a diplomat and an inventor.
  $hamilton: Alexander Hamilton was the first Secretary of the Treasury.
  adams: John Adams was the second President.
  monroe, jackson, hancock, paine, truman, hoover, eisenhower, kennedy, taft, harding, coolidge:
  nixon, reagan, obama, trump, biden, churchill, columbus, jefferson davis, patrick henry:
  eleanor roosevelt, martha/denzel washington, washington carver/dc, dolley madison:

wars:
  $revolution: The Revolutionary War won independence from Britain in the 1700s.
  $warOf1812: The War of 1812 was against Britain.
  civil war: The Civil War was between the North and the South, from 1861 to 1865.
  $mexicanWar: The Mexican-American War began in 1846.
  $spanishWar: The Spanish-American War was in 1898.
  $worldWarOne: The United States entered World War I in 1917.
  $worldWarTwo: The United States entered World War II in 1941.
  $koreanWar: The Korean War was from 1950 to 1953.
  $vietnamWar: The Vietnam War ended in 1975.
  $gulfWar: The Persian Gulf War ended in 1991.
  afghanistan, iraq war, war in iraq, war on terror: That war began after September 11, 2001.
  cold war: In the Cold War, the United States and the Soviet Union did not go to war with each other.
  french and indian, french/russian/industrial/mexican revolution, spanish/english civil war:
  world war 3, civil rights:

oceans:
  pacific: The Pacific Ocean is on the West Coast.
  atlantic: The Atlantic Ocean is on the East Coast.
  indian, arctic, antarctic, southern, gulf, caribbean, mediterranean:

nationalFigures:
  trump, biden, obama, bush, clinton, reagan, lincoln, george washington, harris, kamala:
  vance, pence, pelosi, mccarthy, johnson, jeffries, schumer, mcconnell, rubio, musk:
  trump junior, melania/ivanka trump, usha vance:
  roberts, clarence thomas, alito, sotomayor, kagan, gorsuch, kavanaugh, barrett, rehnquist:

# Well-known names that contain a one-word answer.
unrelatedNames:
  statue liberty, liberty bell/island, united nations, south/central/latin america, country music:
  law school/firm/office, study law, mother/father/brother/sister in law, duty free, call duty:
  free food/money/house/housing/time/school/college/education/healthcare/parking/stuff/things:

# A right keyword after one of these is a wrong answer: "he burned libraries".
harmfulActions:
  $harm:

# These turn a right number into a wrong one.
numberModifiers:
  million, billion, and half, more/less than 4/6/9/27/100/435:
