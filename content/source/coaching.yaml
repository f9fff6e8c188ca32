# Coaching for every question, in plain American English for a beginner.
#
# questions: the question ids. Both tests share an entry where they ask the same thing.
# fact: one sentence that helps the answer stick. It names no current officeholder, and for a
#   dynamic question it is also true in D.C. and the territories.
# tip: a short sentence that is a fully correct answer, with requiredCount items. The tip of a
#   dynamic question holds {answer} once; the app replaces it with the user's answer.

# --- Principles of American government ---

# What is the form of government of the United States?
- questions: [2025-001]
  fact: In a republic, the people elect leaders to make laws for them.
  tip: It is a republic.

# What is the supreme law of the land?
- questions: [2008-001, 2025-002]
  fact: “Supreme” means highest, so no other law may go against the Constitution.
  tip: It is the Constitution.

# Name one thing the U.S. Constitution does.
- questions: [2008-002, 2025-003]
  fact: The Constitution sets up the three branches of government and protects people’s rights.
  tip: It protects the basic rights of the people.

# The idea of self-government is in the first three words of the Constitution. What are these words?
- questions: [2008-003]
  fact: The Constitution begins with “We the People” because the government gets its power from the people.
  tip: The words are “We the People.”

# The U.S. Constitution starts with the words "We the People." What does "We the People" mean?
- questions: [2025-004]
  fact: “We the People” says that the government gets its power from the people, not from a king.
  tip: It means self-government.

# What is an amendment?
- questions: [2008-004]
  fact: To “amend” means to change, so an amendment changes or adds to the Constitution.
  tip: It is a change to the Constitution.

# How are changes made to the U.S. Constitution?
- questions: [2025-005]
  fact: An amendment changes the Constitution only after three-fourths of the states approve it.
  tip: Changes are made with amendments.

# What do we call the first ten amendments to the Constitution?
- questions: [2008-005]
  fact: The Bill of Rights was added to the Constitution in 1791 to protect basic rights.
  tip: We call them the Bill of Rights.

# What does the Bill of Rights protect?
- questions: [2025-006]
  fact: The Bill of Rights is the first ten amendments, and it protects rights like freedom of speech.
  tip: It protects the basic rights of Americans.

# What is one right or freedom from the First Amendment?
- questions: [2008-006]
  fact: 'The First Amendment protects five freedoms: speech, religion, assembly, press, and petition.'
  tip: One right is freedom of speech.

# How many amendments does the U.S. Constitution have?
- questions: [2008-007, 2025-007]
  fact: 'The Bill of Rights has 10 amendments, and 17 more came later: 10 + 17 = 27.'
  tip: It has twenty-seven amendments.

# What did the Declaration of Independence do?
- questions: [2008-008]
  fact: With the Declaration of Independence, the 13 colonies told the world that they were free from Great Britain.
  tip: It said that the United States is free.

# Why is the Declaration of Independence important?
- questions: [2025-008]
  fact: The Declaration of Independence says that people are born with rights and that America is free from Britain.
  tip: It says all people are created equal.

# What founding document said the American colonies were free from Britain?
- questions: [2025-009]
  fact: To “declare independence” means to say to everyone, “We are free.”
  tip: It was the Declaration of Independence.

# What are two rights in the Declaration of Independence?
- questions: [2008-009]
  fact: 'The Declaration of Independence names three rights: life, liberty, and the pursuit of happiness.'
  tip: Two rights are life and liberty.

# Name two important ideas from the Declaration of Independence and the U.S. Constitution.
- questions: [2025-010]
  fact: Equality means that all people have the same rights, and liberty means freedom.
  tip: Two ideas are equality and liberty.

# The words "Life, Liberty, and the pursuit of Happiness" are in what founding document?
- questions: [2025-011]
  fact: Thomas Jefferson wrote “Life, Liberty, and the pursuit of Happiness” in the Declaration of Independence in 1776.
  tip: They are in the Declaration of Independence.

# What is freedom of religion?
- questions: [2008-010]
  fact: Because of the First Amendment, the government cannot choose a religion for you.
  tip: You can practice any religion, or not practice a religion.

# What is the economic system of the United States?
- questions: [2008-011, 2025-012]
  fact: In a market economy, people own businesses and choose what to buy and sell.
  tip: It is a free market economy.

# What is the rule of law?
- questions: [2008-012, 2025-013]
  fact: The rule of law means that the law is for everyone, even the most powerful leaders.
  tip: Everyone must follow the law.

# Many documents influenced the U.S. Constitution. Name one.
- questions: [2025-014]
  fact: The Constitution uses an idea from the Declaration of Independence, that power comes from the people.
  tip: One is the Declaration of Independence.

# --- The three branches ---

# Name one branch or part of the government.
- questions: [2008-013]
  fact: Congress makes the laws, the President carries them out, and the courts explain them.
  tip: One branch is Congress.

# Name the three branches of government.
- questions: [2025-016]
  fact: Congress makes the laws, the President carries them out, and the courts explain them.
  tip: They are Congress, the President, and the courts.

# What stops one branch of government from becoming too powerful?
- questions: [2008-014]
  fact: To “check” means to stop or limit, and each branch can check the power of the other two.
  tip: We have checks and balances.

# There are three branches of government. Why?
- questions: [2025-015]
  fact: Three branches share the power, and each one can limit the other two.
  tip: We have three so that one part does not become too powerful.

# --- Congress ---

# What part of the federal government writes laws?
- questions: [2008-016, 2025-018]
  fact: Congress is the legislative branch, and “legislative” means making laws.
  tip: Congress makes the laws.

# What are the two parts of the U.S. Congress?
- questions: [2008-017, 2025-019]
  fact: Both parts of Congress, the Senate and the House, must pass a bill before it can become a law.
  tip: They are the Senate and the House.

# Name one power of the U.S. Congress.
- questions: [2025-020]
  fact: Congress writes federal laws and decides how much money the federal government can spend.
  tip: Congress writes laws.

# How many U.S. senators are there?
- questions: [2008-018, 2025-021]
  fact: Two senators from each of the 50 states make 100 senators.
  tip: There are one hundred senators.

# How long is a term for a U.S. senator?
- questions: [2008-019, 2025-022]
  fact: “Senator” and “six” both start with S, and a senator’s term is six years.
  tip: The term is six years.

# Who is one of your state's U.S. senators now?
- questions: [2008-020, 2025-023]
  fact: Each state has two U.S. senators, but D.C. and the territories have none.
  tip: One of my senators is {answer}.

# How many voting members are in the House of Representatives?
- questions: [2008-021, 2025-024]
  fact: The 435 seats in the House are divided by population, and every state gets at least one.
  tip: There are four hundred thirty-five.

# How long is a term for a member of the House of Representatives?
- questions: [2008-022, 2025-025]
  fact: Elections for the House come every two years, in years that end in 0, 2, 4, 6, or 8.
  tip: The term is two years.

# Why do U.S. representatives serve shorter terms than U.S. senators?
- questions: [2025-026]
  fact: Representatives have an election every two years, so they must listen closely to the voters.
  tip: They can follow public opinion more closely.

# How many senators does each state have?
- questions: [2025-027]
  fact: Every state, large or small, has two U.S. senators.
  tip: Each state has two senators.

# Why does each state have two senators?
- questions: [2025-028]
  fact: In the Great Compromise of 1787, small states got the same number of senators as large states.
  tip: It gives the states equal representation.

# Name your U.S. representative.
- questions: [2008-023, 2025-029]
  fact: Each member of the House speaks for the people of one area, so the answer depends on where you live.
  tip: My representative is {answer}.

# What is the name of the Speaker of the House of Representatives now?
- questions: [2008-047, 2025-030]
  fact: The members of the House of Representatives elect the Speaker to lead them.
  tip: The Speaker is {answer}.

# Who does a U.S. senator represent?
- questions: [2008-024, 2025-031]
  fact: Both of a state’s senators work for the whole state, not for just one part of it.
  tip: A senator represents all the people of the state.

# Who elects U.S. senators?
- questions: [2025-032]
  fact: The 17th Amendment, added in 1913, lets the voters of each state elect their senators.
  tip: The citizens of their state elect them.

# Who does a member of the House of Representatives represent?
- questions: [2025-033]
  fact: A congressional district is the area that one member of the House speaks for.
  tip: They represent the people in their district.

# Who elects members of the House of Representatives?
- questions: [2025-034]
  fact: The voters in each congressional district choose one member of the House.
  tip: The citizens of their district elect them.

# Some states have more representatives than other states. Why?
- questions: [2008-025, 2025-035]
  fact: The government counts the people every ten years, and states with more people get more seats in the House.
  tip: It is because they have more people.

# --- The President and the executive branch ---

# Who is in charge of the executive branch?
- questions: [2008-015]
  fact: The President leads the executive branch, which carries out the laws.
  tip: The President is in charge.

# The President of the United States is in charge of which branch of government?
- questions: [2025-017]
  fact: An “executive” is a top leader, and the President is the top leader of the executive branch.
  tip: It is the executive branch.

# The President of the United States is elected for how many years?
- questions: [2008-026, 2025-036]
  fact: The election for President comes every four years, like the Summer Olympics.
  tip: The term is four years.

# The President of the United States can serve only two terms. Why?
- questions: [2025-037]
  fact: After Franklin Roosevelt was elected four times, the 22nd Amendment set a limit of two terms.
  tip: It is because of the 22nd Amendment.

# In what month do we vote for President?
- questions: [2008-027]
  fact: Election Day is the Tuesday after the first Monday in November.
  tip: We vote in November.

# What is the name of the President of the United States now?
- questions: [2008-028, 2025-038]
  fact: The President leads the executive branch and works in the White House.
  tip: The President is {answer}.

# What is the name of the Vice President of the United States now?
- questions: [2008-029, 2025-039]
  fact: The Vice President is first in line to become President.
  tip: The Vice President is {answer}.

# If the president can no longer serve, who becomes president?
- questions: [2008-030, 2025-040]
  fact: If the President dies or leaves office early, the Vice President becomes President.
  tip: It is the Vice President.

# If both the President and the Vice President can no longer serve, who becomes President?
- questions: [2008-031]
  fact: The Speaker of the House is second in line to become President, after the Vice President.
  tip: It is the Speaker of the House.

# Name one power of the president.
- questions: [2025-041]
  fact: When Congress passes a bill, the President can sign it or say no with a veto.
  tip: The President signs bills into law.

# Who is Commander in Chief of the U.S. military?
- questions: [2008-032, 2025-042]
  fact: The Constitution puts the President, not a general, at the top of the military.
  tip: It is the President.

# Who signs bills to become laws?
- questions: [2008-033, 2025-043]
  fact: A bill is a plan for a law, and it goes to the President after Congress passes it.
  tip: The President signs them.

# Who vetoes bills?
- questions: [2008-034, 2025-044]
  fact: A veto is the President’s way to say no to a bill from Congress.
  tip: The President vetoes bills.

# Who appoints federal judges?
- questions: [2025-045]
  fact: The President chooses federal judges, and the Senate votes to approve them.
  tip: The President appoints them.

# The executive branch has many parts. Name one.
- questions: [2025-046]
  fact: The executive branch includes the President, the Cabinet, and federal agencies like USCIS.
  tip: One part is the Cabinet.

# What does the President's Cabinet do?
- questions: [2008-035, 2025-047]
  fact: The Cabinet includes the leaders of the federal departments, who give advice to the President.
  tip: It advises the President.

# What are two Cabinet-level positions?
- questions: [2008-036, 2025-048]
  fact: Most Cabinet members lead a department and have the title “Secretary.”
  tip: Two are the Secretary of State and the Secretary of Labor.

# Why is the Electoral College important?
- questions: [2025-049]
  fact: The Electoral College is not a school, but a group of people from each state and D.C. who elect the President.
  tip: It decides who is elected President.

# --- The courts ---

# What does the judicial branch do?
- questions: [2008-037, 2025-051]
  fact: Judges explain what laws mean and decide if those laws follow the Constitution.
  tip: It explains laws.

# What is one part of the judicial branch?
- questions: [2025-050]
  fact: The judicial branch is made of the Supreme Court and the other federal courts.
  tip: One part is the Supreme Court.

# What is the highest court in the United States?
- questions: [2008-038, 2025-052]
  fact: “Supreme” means highest, and no other court can change a decision of the Supreme Court.
  tip: It is the Supreme Court.

# How many seats are on the Supreme Court?
- questions: [2008-039, 2025-053]
  fact: 'In 1869, Congress set the size of the Supreme Court at nine: one Chief Justice and eight other justices.'
  tip: There are nine.

# How many Supreme Court justices are usually needed to decide a case?
- questions: [2025-054]
  fact: Five is more than half of nine, so five justices are a majority.
  tip: Five justices are needed.

# How long do Supreme Court justices serve?
- questions: [2025-055]
  fact: Supreme Court justices can keep their jobs for life, but they may choose to retire.
  tip: They serve for life.

# Supreme Court justices serve for life. Why?
- questions: [2025-056]
  fact: Justices do not need to win elections, so they can follow the law even when a decision is not popular.
  tip: They need to be independent of politics.

# Who is the Chief Justice of the United States now?
- questions: [2008-040, 2025-057]
  fact: The Chief Justice leads the Supreme Court, the highest court in the country.
  tip: The Chief Justice is {answer}.

# --- States and political parties ---

# Name one power that is only for the federal government.
- questions: [2008-041, 2025-058]
  fact: The whole country uses the same dollars because only the federal government may print money.
  tip: It can print paper money.

# Name one power that is only for the states.
- questions: [2008-042, 2025-059]
  fact: Driver’s licenses come from the states, not from the federal government.
  tip: A state can give a driver’s license.

# What is the purpose of the 10th Amendment?
- questions: [2025-060]
  fact: The 10th Amendment limits the federal government to the powers that the Constitution gives it.
  tip: Powers not given to the federal government belong to the states or to the people.

# Who is the governor of your state now?
- questions: [2008-043, 2025-061]
  fact: A governor leads a state or a territory, but a mayor leads Washington, D.C.
  tip: My governor is {answer}.

# What is the capital of your state?
- questions: [2008-044, 2025-062]
  fact: The government of a state or territory works in its capital, but D.C. has no capital.
  tip: The capital is {answer}.

# What are the two major political parties in the United States?
- questions: [2008-045]
  fact: The donkey is a symbol of the Democratic Party, and the elephant is a symbol of the Republican Party.
  tip: They are the Democratic and Republican parties.

# What is the political party of the President now?
- questions: [2008-046]
  fact: A political party is a group of people with similar ideas who work together to win elections.
  tip: It is the {answer} Party.

# --- Rights and responsibilities ---

# There are four amendments to the U.S. Constitution about who can vote. Describe one of them.
- questions: [2008-048, 2025-063]
  fact: The four voting amendments are about race (15th), women (19th), poll taxes (24th), and age (26th).
  tip: Citizens eighteen and older can vote.

# What is one responsibility that is only for United States citizens?
- questions: [2008-049]
  fact: A jury is a group of citizens who listen to a case in court and decide it.
  tip: Citizens serve on a jury.

# Name one right only for United States citizens.
- questions: [2008-050]
  fact: People with a green card can live and work here, but only citizens can vote in federal elections.
  tip: Citizens can vote in a federal election.

# Who can vote in federal elections, run for federal office, and serve on a jury in the United States?
- questions: [2025-064]
  fact: People with a green card can live and work here, but only citizens can vote in federal elections.
  tip: Only U.S. citizens can.

# What are two rights of everyone living in the United States?
- questions: [2008-051]
  fact: Freedom of speech and freedom of religion are in the First Amendment, and they are not only for citizens.
  tip: We have freedom of speech and freedom of religion.

# What are three rights of everyone living in the United States?
- questions: [2025-065]
  fact: The First Amendment protects speech, religion, and assembly, which means meeting peacefully in a group.
  tip: We have freedom of speech, freedom of religion, and freedom of assembly.

# What do we show loyalty to when we say the Pledge of Allegiance?
- questions: [2008-052, 2025-066]
  fact: “Allegiance” means loyalty, and the Pledge begins, “I pledge allegiance to the Flag.”
  tip: We show loyalty to the flag.

# What is one promise you make when you become a United States citizen?
- questions: [2008-053]
  fact: New citizens make their promises in the Oath of Allegiance, at the naturalization ceremony.
  tip: I promise to obey the laws of the United States.

# Name two promises that new citizens make in the Oath of Allegiance.
- questions: [2025-067]
  fact: An oath is a serious promise, and “allegiance” means loyalty to your country.
  tip: They promise to defend the Constitution and obey the laws of the United States.

# How old do citizens have to be to vote for President?
- questions: [2008-054]
  fact: In 1971, the 26th Amendment lowered the voting age to 18 across the country.
  tip: They must be eighteen or older.

# How can people become United States citizens?
- questions: [2025-068]
  fact: To “naturalize” means to apply and become a citizen, and the civics test is one of the steps.
  tip: They can naturalize.

# What are two examples of civic participation in the United States?
- questions: [2008-055, 2025-069]
  fact: In a democracy, people take part by voting, joining groups, and telling leaders what they think.
  tip: People can vote and run for office.

# What is one way Americans can serve their country?
- questions: [2025-070]
  fact: You do not need a uniform to serve your country, because voting and paying taxes help it too.
  tip: They can pay taxes.

# When is the last day you can send in federal income tax forms?
- questions: [2008-056]
  fact: Tax Day is April 15, or the next business day when April 15 is on a weekend or a holiday.
  tip: The last day is April 15.

# Why is it important to pay federal taxes?
- questions: [2025-071]
  fact: Federal taxes pay for things like the military, highways, and national parks.
  tip: It is required by law.

# When must all men register for the Selective Service?
- questions: [2008-057]
  fact: The Selective Service keeps a list of young men, starting at age 18, in case the country needs more soldiers.
  tip: They must register at age eighteen.

# It is important for all men age 18 through 25 to register for the Selective Service. Name one reason why.
- questions: [2025-072]
  fact: In a draft, the government orders people to join the military, and a list of all young men helps make it fair.
  tip: It is required by law.

# --- Colonial period and independence ---

# The colonists came to America for many reasons. Name one.
- questions: [2008-058, 2025-073]
  fact: Many colonists, like the Pilgrims in 1620, came to practice their religion freely.
  tip: They came for freedom.

# Who lived in America before the Europeans arrived?
- questions: [2008-059, 2025-074]
  fact: Native Americans lived in America for thousands of years before Europeans came.
  tip: Native Americans lived here.

# What group of people was taken and sold as slaves?
- questions: [2008-060, 2025-075]
  fact: For hundreds of years, people were taken from Africa by force and sold as slaves in the Americas.
  tip: They were people from Africa.

# What war did the Americans fight to win independence from Britain?
- questions: [2025-076]
  fact: In the American Revolution, from 1775 to 1783, the 13 colonies won their freedom from Britain.
  tip: It was the American Revolution.

# Name one reason why the Americans declared independence from Britain.
- questions: [2008-061, 2025-077]
  fact: The colonists had to pay British taxes, but they could not vote for the people who made those taxes.
  tip: One reason was high taxes.

# Who wrote the Declaration of Independence?
- questions: [2008-062, 2025-078]
  fact: Thomas Jefferson wrote the Declaration of Independence in 1776 and later became the third President.
  tip: Thomas Jefferson wrote it.

# When was the Declaration of Independence adopted?
- questions: [2008-063, 2025-079]
  fact: Independence Day is on July 4 because the Declaration of Independence was adopted on July 4, 1776.
  tip: It was adopted on July 4, 1776.

# The American Revolution had many important events. Name one.
- questions: [2025-080]
  fact: The British lost at Yorktown, Virginia, in 1781, and that led to the end of the war.
  tip: One event was the Battle of Yorktown.

# There were 13 original states. Name three.
- questions: [2008-064]
  fact: 'All 13 original states are in the East, and three start with “New”: New York, New Jersey, and New Hampshire.'
  tip: Three are New York, New Jersey, and New Hampshire.

# There were 13 original states. Name five.
- questions: [2025-081]
  fact: Three of the original states start with “New” (York, Jersey, Hampshire), and two end with “Carolina” (North, South).
  tip: Five are New York, New Jersey, New Hampshire, North Carolina, and South Carolina.

# What happened at the Constitutional Convention?
- questions: [2008-065]
  fact: A convention is a big meeting, and leaders met in Philadelphia in 1787 to write the Constitution.
  tip: The Constitution was written.

# When was the Constitution written?
- questions: [2008-066]
  fact: The Constitution was written in 1787, eleven years after the Declaration of Independence.
  tip: It was written in 1787.

# What founding document was written in 1787?
- questions: [2025-082]
  fact: Leaders met in Philadelphia in the summer of 1787 to write the Constitution.
  tip: It was the Constitution.

# The Federalist Papers supported the passage of the U.S. Constitution. Name one of the writers.
- questions: [2008-067, 2025-083]
  fact: Alexander Hamilton, James Madison, and John Jay all signed the Federalist Papers with one name, “Publius.”
  tip: One writer was James Madison.

# Why were the Federalist Papers important?
- questions: [2025-084]
  fact: The Federalist Papers were 85 articles that explained the new Constitution and asked people to support it.
  tip: They helped people understand the Constitution.

# Benjamin Franklin is famous for many things. Name one.
- questions: [2008-068, 2025-085]
  fact: As a diplomat, Benjamin Franklin got help from France during the American Revolution.
  tip: He was a U.S. diplomat.

# Who is the "Father of Our Country"?
- questions: [2008-069]
  fact: 'George Washington helped start the country: he led its army and was its first President.'
  tip: It is George Washington.

# Who was the first President?
- questions: [2008-070]
  fact: George Washington became the first President in 1789, and the nation’s capital has his name.
  tip: It was George Washington.

# George Washington is famous for many things. Name one.
- questions: [2025-086]
  fact: George Washington led the army in the American Revolution and became the first President in 1789.
  tip: He was the first President of the United States.

# Thomas Jefferson is famous for many things. Name one.
- questions: [2025-087]
  fact: Thomas Jefferson wrote the Declaration of Independence in 1776 and later became the third President.
  tip: He wrote the Declaration of Independence.

# James Madison is famous for many things. Name one.
- questions: [2025-088]
  fact: James Madison, the fourth President, is the “Father of the Constitution” because many of its ideas came from him.
  tip: He was the Father of the Constitution.

# Alexander Hamilton is famous for many things. Name one.
- questions: [2025-089]
  fact: As the first Secretary of the Treasury, Alexander Hamilton managed the new country’s money.
  tip: He was the first Secretary of the Treasury.

# --- The 1800s ---

# What territory did the United States buy from France in 1803?
- questions: [2008-071, 2025-090]
  fact: Buying the Louisiana Territory in 1803 made the United States about twice as big.
  tip: It bought the Louisiana Territory.

# Name one war fought by the United States in the 1800s.
- questions: [2008-072, 2025-091]
  fact: The War of 1812, the Mexican-American War, the Civil War, and the Spanish-American War were all in the 1800s.
  tip: One was the Civil War.

# Name the U.S. war between the North and the South.
- questions: [2008-073, 2025-092]
  fact: A civil war is a war inside one country, and the North and the South fought from 1861 to 1865.
  tip: It was the Civil War.

# Name one problem that led to the Civil War.
- questions: [2008-074]
  fact: Eleven Southern states tried to leave the United States because they wanted to keep slavery.
  tip: One problem was slavery.

# The Civil War had many important events. Name one.
- questions: [2025-093]
  fact: The North won the Battle of Gettysburg in Pennsylvania in July 1863.
  tip: One event was the Battle of Gettysburg.

# Abraham Lincoln is famous for many things. Name one.
- questions: [2008-075, 2025-094]
  fact: Abraham Lincoln, the 16th President, led the country during the Civil War and worked to end slavery.
  tip: He freed the slaves.

# What did the Emancipation Proclamation do?
- questions: [2008-076, 2025-095]
  fact: “Emancipation” means making people free, and in 1863 Lincoln said that slaves in most of the South were free.
  tip: It freed the slaves.

# What U.S. war ended slavery?
- questions: [2025-096]
  fact: The Civil War ended in 1865, and that same year the 13th Amendment made slavery illegal.
  tip: It was the Civil War.

# What amendment says all persons born or naturalized in the United States, and subject to the jurisdiction thereof, are U.S. citizens?
- questions: [2025-097]
  fact: The 14th Amendment was added in 1868, after the Civil War, to make sure that freed slaves were citizens.
  tip: It is the 14th Amendment.

# When did all men get the right to vote?
- questions: [2025-098]
  fact: The 15th Amendment, added in 1870, says that no citizen may be stopped from voting because of race.
  tip: It was after the Civil War.

# What did Susan B. Anthony do?
- questions: [2008-077]
  fact: Susan B. Anthony worked for about 50 years to win the right to vote for women.
  tip: She fought for women’s rights.

# Name one leader of the women's rights movement in the 1800s.
- questions: [2025-099]
  fact: Susan B. Anthony worked for about 50 years to win the right to vote for women.
  tip: One leader was Susan B. Anthony.

# --- Recent history ---

# Name one war fought by the United States in the 1900s.
- questions: [2008-078, 2025-100]
  fact: In the 1900s, the United States fought in two world wars and then in Korea, Vietnam, and the Persian Gulf.
  tip: One was the Korean War.

# Who was President during World War I?
- questions: [2008-079]
  fact: 'Remember “W W”: Woodrow Wilson was President during World War I.'
  tip: It was Woodrow Wilson.

# Why did the United States enter World War I?
- questions: [2025-101]
  fact: The United States entered World War I in 1917, after German submarines sank American ships.
  tip: Germany attacked U.S. ships.

# When did all women get the right to vote?
- questions: [2025-102]
  fact: The 19th Amendment, added in 1920, says that women have the same right to vote as men.
  tip: It was in 1920.

# What was the Great Depression?
- questions: [2025-103]
  fact: A recession is a bad time for the economy, and in the Great Depression about one in four workers had no job.
  tip: It was the longest economic recession in modern history.

# When did the Great Depression start?
- questions: [2025-104]
  fact: In October 1929, stock prices fell very fast, and people call this the Great Crash.
  tip: It started with the stock market crash of 1929.

# Who was president during the Great Depression and World War II?
- questions: [2008-080, 2025-105]
  fact: Franklin Roosevelt was President for 12 years, from 1933 to 1945.
  tip: It was Franklin Roosevelt.

# Who did the United States fight in World War II?
- questions: [2008-081]
  fact: In World War II, Japan, Germany, and Italy fought on the same side and were called the Axis Powers.
  tip: We fought Japan, Germany, and Italy.

# Why did the United States enter World War II?
- questions: [2025-106]
  fact: Japan attacked Pearl Harbor, Hawaii, on December 7, 1941, and the United States declared war the next day.
  tip: Japan attacked Pearl Harbor.

# Before he was President, Eisenhower was a general. What war was he in?
- questions: [2008-082]
  fact: In World War II, General Eisenhower led the armies that landed in France in 1944.
  tip: He was in World War II.

# Dwight Eisenhower is famous for many things. Name one.
- questions: [2025-107]
  fact: Dwight Eisenhower was a top general in World War II and became the 34th President in 1953.
  tip: He was a general during World War II.

# Who was the United States' main rival during the Cold War?
- questions: [2025-108]
  fact: The Soviet Union, or USSR, was a communist country, and Russia was its largest part.
  tip: It was the Soviet Union.

# During the Cold War, what was one main concern of the United States?
- questions: [2008-083, 2025-109]
  fact: In the Cold War, the United States tried to stop the Soviet Union from spreading communism.
  tip: The main concern was communism.

# Why did the United States enter the Korean War?
- questions: [2025-110]
  fact: The Korean War began in 1950, when communist North Korea invaded South Korea.
  tip: It wanted to stop the spread of communism.

# Why did the United States enter the Vietnam War?
- questions: [2025-111]
  fact: In the Vietnam War, the United States helped South Vietnam fight communist North Vietnam.
  tip: It wanted to stop the spread of communism.

# What movement tried to end racial discrimination?
- questions: [2008-084]
  fact: In the 1950s and 1960s, the civil rights movement worked for equal rights for people of every race.
  tip: It was the civil rights movement.

# What did the civil rights movement do?
- questions: [2025-112]
  fact: The movement fought racial discrimination, which means treating people unfairly because of their race.
  tip: It fought to end racial discrimination.

# Martin Luther King, Jr. is famous for many things. Name one.
- questions: [2008-085, 2025-113]
  fact: Martin Luther King, Jr. led peaceful marches for equal rights and gave the “I Have a Dream” speech in 1963.
  tip: He fought for civil rights.

# Why did the United States enter the Persian Gulf War?
- questions: [2025-114]
  fact: Iraq invaded Kuwait in 1990, and the United States and its allies forced the Iraqi military out in 1991.
  tip: It wanted to force the Iraqi military from Kuwait.

# What major event happened on September 11, 2001 in the United States?
- questions: [2008-086, 2025-115]
  fact: On September 11, 2001, terrorists took over four planes and killed almost 3,000 people.
  tip: Terrorists attacked the United States.

# Name one U.S. military conflict after the September 11, 2001 attacks.
- questions: [2025-116]
  fact: The U.S. war in Afghanistan began in October 2001, less than a month after the September 11 attacks.
  tip: One was the war in Afghanistan.

# Name one American Indian tribe in the United States.
- questions: [2008-087, 2025-117]
  fact: The United States recognizes more than 500 tribes, and the Cherokee and the Navajo are two of the largest.
  tip: One tribe is the Cherokee.

# Name one example of an American innovation.
- questions: [2025-118]
  fact: An innovation is a new idea or invention, like the airplane that the Wright brothers flew in 1903.
  tip: One example is the airplane.

# --- Geography ---

# Name one of the two longest rivers in the United States.
- questions: [2008-088]
  fact: The Missouri River flows into the Mississippi River near the city of St. Louis.
  tip: One is the Mississippi River.

# What ocean is on the West Coast of the United States?
- questions: [2008-089]
  fact: California, Oregon, and Washington are on the West Coast, next to the Pacific Ocean.
  tip: It is the Pacific Ocean.

# What ocean is on the East Coast of the United States?
- questions: [2008-090]
  fact: Colonists from Europe crossed the Atlantic Ocean to reach the East Coast.
  tip: It is the Atlantic Ocean.

# Name one U.S. territory.
- questions: [2008-091]
  fact: A territory, like Guam or Puerto Rico, belongs to the United States but is not a state.
  tip: One territory is Puerto Rico.

# Name one state that borders Canada.
- questions: [2008-092]
  fact: Thirteen states border Canada, from Alaska in the west to Maine in the east.
  tip: One state is New York.

# Name one state that borders Mexico.
- questions: [2008-093]
  fact: From west to east, the four states that border Mexico are California, Arizona, New Mexico, and Texas.
  tip: One state is Texas.

# What is the capital of the United States?
- questions: [2008-094, 2025-119]
  fact: Washington, D.C., is named for George Washington, and “D.C.” means District of Columbia.
  tip: The capital is Washington, D.C.

# Where is the Statue of Liberty?
- questions: [2008-095, 2025-120]
  fact: The Statue of Liberty was a gift from France, and it has stood in New York Harbor since 1886.
  tip: It is in New York Harbor.

# --- Symbols and holidays ---

# Why does the flag have 13 stripes?
- questions: [2008-096, 2025-121]
  fact: The flag has seven red stripes and six white stripes, one for each of the 13 original colonies.
  tip: There were 13 original colonies.

# Why does the flag have 50 stars?
- questions: [2008-097, 2025-122]
  fact: The flag has one star for each state, and the 50th star was added in 1960 for Hawaii.
  tip: There is one star for each state.

# What is the name of the national anthem?
- questions: [2008-098, 2025-123]
  fact: The national anthem is about the flag, and “star-spangled banner” means a flag covered with stars.
  tip: It is “The Star-Spangled Banner.”

# The Nation's first motto was "E Pluribus Unum." What does that mean?
- questions: [2025-124]
  fact: “E Pluribus Unum” is Latin for “out of many, one,” because many states joined to make one country.
  tip: It means “out of many, one.”

# When do we celebrate Independence Day?
- questions: [2008-099]
  fact: Independence Day is the country’s birthday, and many people call it the Fourth of July.
  tip: We celebrate it on July 4.

# What is Independence Day?
- questions: [2025-125]
  fact: Every July 4, Americans celebrate the day in 1776 when the Declaration of Independence was adopted.
  tip: It is the country’s birthday.

# Name two national U.S. holidays.
- questions: [2008-100]
  fact: Thanksgiving in November and Christmas in December are both national holidays.
  tip: Two holidays are Thanksgiving and Christmas.

# Name three national U.S. holidays.
- questions: [2025-126]
  fact: Thanksgiving in November, Christmas in December, and New Year’s Day in January are all national holidays.
  tip: Three holidays are Thanksgiving, Christmas, and New Year’s Day.

# What is Memorial Day?
- questions: [2025-127]
  fact: A memorial helps us remember, and on the last Monday in May we remember people who died in military service.
  tip: It is a holiday to honor soldiers who died in military service.

# What is Veterans Day?
- questions: [2025-128]
  fact: A veteran is a person who served in the military, and Veterans Day is on November 11.
  tip: It is a holiday to honor people who served in the military.
