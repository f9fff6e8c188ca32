# USCIS, 128 Civics Questions and Answers (2025 version), M-1778 (09/25). Public domain.
# Keep the official wording unchanged. Parentheses mark optional words.

- number: 1
  topic: Principles of American Government
  text: What is the form of government of the United States?
  answers:
    - Republic
    - Constitution-based federal republic
    - Representative democracy

- number: 2
  topic: Principles of American Government
  text: What is the supreme law of the land?
  answers:
    - (U.S.) Constitution

- number: 3
  topic: Principles of American Government
  text: Name one thing the U.S. Constitution does.
  answers:
    - Forms the government
    - Defines powers of government
    - Defines the parts of government
    - Protects the rights of the people

- number: 4
  topic: Principles of American Government
  text: The U.S. Constitution starts with the words "We the People." What does "We the People" mean?
  answers:
    - Self-government
    - Popular sovereignty
    - Consent of the governed
    - People should govern themselves
    - (Example of) social contract

- number: 5
  topic: Principles of American Government
  text: How are changes made to the U.S. Constitution?
  answers:
    - Amendments
    - The amendment process

- number: 6
  topic: Principles of American Government
  text: What does the Bill of Rights protect?
  answers:
    - (The basic) rights of Americans
    - (The basic) rights of people living in the United States

- number: 7
  topic: Principles of American Government
  text: How many amendments does the U.S. Constitution have?
  answers:
    - Twenty-seven (27)

- number: 8
  topic: Principles of American Government
  text: Why is the Declaration of Independence important?
  answers:
    - It says America is free from British control.
    - It says all people are created equal.
    - It identifies inherent rights.
    - It identifies individual freedoms.

- number: 9
  topic: Principles of American Government
  text: What founding document said the American colonies were free from Britain?
  answers:
    - Declaration of Independence

- number: 10
  topic: Principles of American Government
  text: Name two important ideas from the Declaration of Independence and the U.S. Constitution.
  requiredCount: 2
  answers:
    - Equality
    - Liberty
    - Social contract
    - Natural rights
    - Limited government
    - Self-government

- number: 11
  topic: Principles of American Government
  text: The words "Life, Liberty, and the pursuit of Happiness" are in what founding document?
  answers:
    - Declaration of Independence

- number: 12
  topic: Principles of American Government
  text: What is the economic system of the United States?
  answers:
    - Capitalism
    - Free market economy

- number: 13
  topic: Principles of American Government
  text: What is the rule of law?
  answers:
    - Everyone must follow the law.
    - Leaders must obey the law.
    - Government must obey the law.
    - No one is above the law.

- number: 14
  topic: Principles of American Government
  text: Many documents influenced the U.S. Constitution. Name one.
  answers:
    - Declaration of Independence
    - Articles of Confederation
    - Federalist Papers
    - Anti-Federalist Papers
    - Virginia Declaration of Rights
    - Fundamental Orders of Connecticut
    - Mayflower Compact
    - Iroquois Great Law of Peace

- number: 15
  topic: Principles of American Government
  text: There are three branches of government. Why?
  answers:
    - So one part does not become too powerful
    - Checks and balances
    - Separation of powers

- number: 16
  topic: System of Government
  text: Name the three branches of government.
  answers:
    - Legislative, executive, and judicial
    - Congress, president, and the courts

- number: 17
  topic: System of Government
  text: The President of the United States is in charge of which branch of government?
  answers:
    - Executive branch

- number: 18
  topic: System of Government
  text: What part of the federal government writes laws?
  answers:
    - (U.S.) Congress
    - (U.S. or national) legislature
    - Legislative branch

- number: 19
  topic: System of Government
  text: What are the two parts of the U.S. Congress?
  answers:
    - Senate and House (of Representatives)

- number: 20
  topic: System of Government
  text: Name one power of the U.S. Congress.
  answers:
    - Writes laws
    - Declares war
    - Makes the federal budget

- number: 21
  topic: System of Government
  text: How many U.S. senators are there?
  answers:
    - One hundred (100)

- number: 22
  topic: System of Government
  text: How long is a term for a U.S. senator?
  answers:
    - Six (6) years

- number: 23
  topic: System of Government
  text: Who is one of your state's U.S. senators now?
  dynamicKind: senator
  note: District of Columbia residents and residents of U.S. territories should answer that D.C. (or the territory where the applicant lives) has no U.S. senators.

- number: 24
  topic: System of Government
  text: How many voting members are in the House of Representatives?
  answers:
    - Four hundred thirty-five (435)

- number: 25
  topic: System of Government
  text: How long is a term for a member of the House of Representatives?
  answers:
    - Two (2) years

- number: 26
  topic: System of Government
  text: Why do U.S. representatives serve shorter terms than U.S. senators?
  answers:
    - To more closely follow public opinion

- number: 27
  topic: System of Government
  text: How many senators does each state have?
  answers:
    - Two (2)

- number: 28
  topic: System of Government
  text: Why does each state have two senators?
  answers:
    - Equal representation (for small states)
    - The Great Compromise (Connecticut Compromise)

- number: 29
  topic: System of Government
  text: Name your U.S. representative.
  dynamicKind: representative
  note: Residents of territories with nonvoting Delegates or Resident Commissioners may provide the name of that Delegate or Commissioner. Also acceptable is any statement that the territory has no (voting) representatives in Congress.

- number: 30
  topic: System of Government
  text: What is the name of the Speaker of the House of Representatives now?
  dynamicKind: speaker

- number: 31
  topic: System of Government
  text: Who does a U.S. senator represent?
  answers:
    - Citizens of their state
    - People of their state

- number: 32
  topic: System of Government
  text: Who elects U.S. senators?
  answers:
    - Citizens from their state

- number: 33
  topic: System of Government
  text: Who does a member of the House of Representatives represent?
  answers:
    - Citizens in their (congressional) district
    - Citizens in their district
    - People from their (congressional) district
    - People in their district

- number: 34
  topic: System of Government
  text: Who elects members of the House of Representatives?
  answers:
    - Citizens from their (congressional) district

- number: 35
  topic: System of Government
  text: Some states have more representatives than other states. Why?
  answers:
    - (Because of) the state's population
    - (Because) they have more people
    - (Because) some states have more people

- number: 36
  topic: System of Government
  text: The President of the United States is elected for how many years?
  answers:
    - Four (4) years

- number: 37
  topic: System of Government
  text: The President of the United States can serve only two terms. Why?
  answers:
    - (Because of) the 22nd Amendment
    - To keep the president from becoming too powerful

- number: 38
  topic: System of Government
  text: What is the name of the President of the United States now?
  dynamicKind: president

- number: 39
  topic: System of Government
  text: What is the name of the Vice President of the United States now?
  dynamicKind: vicePresident

- number: 40
  topic: System of Government
  text: If the president can no longer serve, who becomes president?
  answers:
    - The Vice President (of the United States)

- number: 41
  topic: System of Government
  text: Name one power of the president.
  answers:
    - Signs bills into law
    - Vetoes bills
    - Enforces laws
    - Commander in Chief (of the military)
    - Chief diplomat
    - Appoints federal judges

- number: 42
  topic: System of Government
  text: Who is Commander in Chief of the U.S. military?
  answers:
    - The President (of the United States)

- number: 43
  topic: System of Government
  text: Who signs bills to become laws?
  answers:
    - The President (of the United States)

- number: 44
  topic: System of Government
  text: Who vetoes bills?
  answers:
    - The President (of the United States)

- number: 45
  topic: System of Government
  text: Who appoints federal judges?
  answers:
    - The President (of the United States)

- number: 46
  topic: System of Government
  text: The executive branch has many parts. Name one.
  answers:
    - President (of the United States)
    - Cabinet
    - Federal departments and agencies

- number: 47
  topic: System of Government
  text: What does the President's Cabinet do?
  answers:
    - Advises the President (of the United States)

- number: 48
  topic: System of Government
  text: What are two Cabinet-level positions?
  requiredCount: 2
  answers:
    - Attorney General
    - Secretary of Agriculture
    - Secretary of Commerce
    - Secretary of Education
    - Secretary of Energy
    - Secretary of Health and Human Services
    - Secretary of Homeland Security
    - Secretary of Housing and Urban Development
    - Secretary of the Interior
    - Secretary of Labor
    - Secretary of State
    - Secretary of Transportation
    - Secretary of the Treasury
    - Secretary of Veterans Affairs
    - Secretary of War (Defense)
    - Vice-President
    - Administrator of the Environmental Protection Agency
    - Administrator of the Small Business Administration
    - Director of the Central Intelligence Agency
    - Director of the Office of Management and Budget
    - Director of National Intelligence
    - United States Trade Representative

- number: 49
  topic: System of Government
  text: Why is the Electoral College important?
  answers:
    - It decides who is elected president.
    - It provides a compromise between the popular election of the president and congressional selection.

- number: 50
  topic: System of Government
  text: What is one part of the judicial branch?
  answers:
    - Supreme Court
    - Federal Courts

- number: 51
  topic: System of Government
  text: What does the judicial branch do?
  answers:
    - Reviews laws
    - Explains laws
    - Resolves disputes (disagreements) about the law
    - Decides if a law goes against the (U.S.) Constitution

- number: 52
  topic: System of Government
  text: What is the highest court in the United States?
  answers:
    - Supreme Court

- number: 53
  topic: System of Government
  text: How many seats are on the Supreme Court?
  answers:
    - Nine (9)

- number: 54
  topic: System of Government
  text: How many Supreme Court justices are usually needed to decide a case?
  answers:
    - Five (5)

- number: 55
  topic: System of Government
  text: How long do Supreme Court justices serve?
  answers:
    - (For) life
    - Lifetime appointment
    - (Until) retirement

- number: 56
  topic: System of Government
  text: Supreme Court justices serve for life. Why?
  answers:
    - To be independent (of politics)
    - To limit outside (political) influence

- number: 57
  topic: System of Government
  text: Who is the Chief Justice of the United States now?
  dynamicKind: chiefJustice

- number: 58
  topic: System of Government
  text: Name one power that is only for the federal government.
  answers:
    - Print paper money
    - Mint coins
    - Declare war
    - Create an army
    - Make treaties
    - Set foreign policy

- number: 59
  topic: System of Government
  text: Name one power that is only for the states.
  answers:
    - Provide schooling and education
    - Provide protection (police)
    - Provide safety (fire departments)
    - Give a driver's license
    - Approve zoning and land use

- number: 60
  topic: System of Government
  text: What is the purpose of the 10th Amendment?
  answers:
    - (It states that the) powers not given to the federal government belong to the states or to the people.

- number: 61
  topic: System of Government
  text: Who is the governor of your state now?
  dynamicKind: governor
  note: District of Columbia residents should answer that D.C. does not have a governor.

- number: 62
  topic: System of Government
  text: What is the capital of your state?
  dynamicKind: capital
  note: District of Columbia residents should answer that D.C. is not a state and does not have a capital. Residents of U.S. territories should name the capital of the territory.

- number: 63
  topic: Rights and Responsibilities
  text: There are four amendments to the U.S. Constitution about who can vote. Describe one of them.
  answers:
    - Citizens eighteen (18) and older (can vote).
    - You don't have to pay (a poll tax) to vote.
    - Any citizen can vote. (Women and men can vote.)
    - A male citizen of any race (can vote).

- number: 64
  topic: Rights and Responsibilities
  text: Who can vote in federal elections, run for federal office, and serve on a jury in the United States?
  answers:
    - Citizens
    - Citizens of the United States
    - U.S. citizens

- number: 65
  topic: Rights and Responsibilities
  text: What are three rights of everyone living in the United States?
  requiredCount: 3
  answers:
    - Freedom of expression
    - Freedom of speech
    - Freedom of assembly
    - Freedom to petition the government
    - Freedom of religion
    - The right to bear arms

- number: 66
  topic: Rights and Responsibilities
  text: What do we show loyalty to when we say the Pledge of Allegiance?
  answers:
    - The United States
    - The flag

- number: 67
  topic: Rights and Responsibilities
  text: Name two promises that new citizens make in the Oath of Allegiance.
  requiredCount: 2
  answers:
    - Give up loyalty to other countries
    - Defend the (U.S.) Constitution
    - Obey the laws of the United States
    - Serve in the military (if needed)
    - Serve (help, do important work for) the nation (if needed)
    - Be loyal to the United States

- number: 68
  topic: Rights and Responsibilities
  text: How can people become United States citizens?
  answers:
    - Be born in the United States, under the conditions set by the 14th Amendment
    - Naturalize
    - Derive citizenship (under conditions set by Congress)

- number: 69
  topic: Rights and Responsibilities
  text: What are two examples of civic participation in the United States?
  requiredCount: 2
  answers:
    - Vote
    - Run for office
    - Join a political party
    - Help with a campaign
    - Join a civic group
    - Join a community group
    - Give an elected official your opinion (on an issue)
    - Contact elected officials
    - Support or oppose an issue or policy
    - Write to a newspaper

- number: 70
  topic: Rights and Responsibilities
  text: What is one way Americans can serve their country?
  answers:
    - Vote
    - Pay taxes
    - Obey the law
    - Serve in the military
    - Run for office
    - Work for local, state, or federal government

- number: 71
  topic: Rights and Responsibilities
  text: Why is it important to pay federal taxes?
  answers:
    - Required by law
    - All people pay to fund the federal government
    - Required by the (U.S.) Constitution (16th Amendment)
    - Civic duty

- number: 72
  topic: Rights and Responsibilities
  text: It is important for all men age 18 through 25 to register for the Selective Service. Name one reason why.
  answers:
    - Required by law
    - Civic duty
    - Makes the draft fair, if needed

- number: 73
  topic: Colonial Period and Independence
  text: The colonists came to America for many reasons. Name one.
  answers:
    - Freedom
    - Political liberty
    - Religious freedom
    - Economic opportunity
    - Escape persecution

- number: 74
  topic: Colonial Period and Independence
  text: Who lived in America before the Europeans arrived?
  answers:
    - American Indians
    - Native Americans

- number: 75
  topic: Colonial Period and Independence
  text: What group of people was taken and sold as slaves?
  answers:
    - Africans
    - People from Africa

- number: 76
  topic: Colonial Period and Independence
  text: What war did the Americans fight to win independence from Britain?
  answers:
    - American Revolution
    - The (American) Revolutionary War
    - War for (American) Independence

- number: 77
  topic: Colonial Period and Independence
  text: Name one reason why the Americans declared independence from Britain.
  answers:
    - High taxes
    - Taxation without representation
    - British soldiers stayed in Americans' houses (boarding, quartering)
    - They did not have self-government
    - Boston Massacre
    - Boston Tea Party (Tea Act)
    - Stamp Act
    - Sugar Act
    - Townshend Acts
    - Intolerable (Coercive) Acts

- number: 78
  topic: Colonial Period and Independence
  text: Who wrote the Declaration of Independence?
  answers:
    - (Thomas) Jefferson

- number: 79
  topic: Colonial Period and Independence
  text: When was the Declaration of Independence adopted?
  answers:
    - July 4, 1776

- number: 80
  topic: Colonial Period and Independence
  text: The American Revolution had many important events. Name one.
  answers:
    - (Battle of) Bunker Hill
    - Declaration of Independence
    - Washington Crossing the Delaware (Battle of Trenton)
    - (Battle of) Saratoga
    - Valley Forge (Encampment)
    - (Battle of) Yorktown (British surrender at Yorktown)

- number: 81
  topic: Colonial Period and Independence
  text: There were 13 original states. Name five.
  requiredCount: 5
  answers:
    - New Hampshire
    - Massachusetts
    - Rhode Island
    - Connecticut
    - New York
    - New Jersey
    - Pennsylvania
    - Delaware
    - Maryland
    - Virginia
    - North Carolina
    - South Carolina
    - Georgia

- number: 82
  topic: Colonial Period and Independence
  text: What founding document was written in 1787?
  answers:
    - (U.S.) Constitution

- number: 83
  topic: Colonial Period and Independence
  text: The Federalist Papers supported the passage of the U.S. Constitution. Name one of the writers.
  answers:
    - (James) Madison
    - (Alexander) Hamilton
    - (John) Jay
    - Publius

- number: 84
  topic: Colonial Period and Independence
  text: Why were the Federalist Papers important?
  answers:
    - They helped people understand the (U.S.) Constitution.
    - They supported passing the (U.S.) Constitution.

- number: 85
  topic: Colonial Period and Independence
  text: Benjamin Franklin is famous for many things. Name one.
  answers:
    - Founded the first free public libraries
    - First Postmaster General of the United States
    - Helped write the Declaration of Independence
    - Inventor
    - U.S. diplomat

- number: 86
  topic: Colonial Period and Independence
  text: George Washington is famous for many things. Name one.
  answers:
    - '"Father of Our Country"'
    - First president of the United States
    - General of the Continental Army
    - President of the Constitutional Convention

- number: 87
  topic: Colonial Period and Independence
  text: Thomas Jefferson is famous for many things. Name one.
  answers:
    - Writer of the Declaration of Independence
    - Third president of the United States
    - Doubled the size of the United States (Louisiana Purchase)
    - First Secretary of State
    - Founded the University of Virginia
    - Writer of the Virginia Statute on Religious Freedom

- number: 88
  topic: Colonial Period and Independence
  text: James Madison is famous for many things. Name one.
  answers:
    - '"Father of the Constitution"'
    - Fourth president of the United States
    - President during the War of 1812
    - One of the writers of the Federalist Papers

- number: 89
  topic: Colonial Period and Independence
  text: Alexander Hamilton is famous for many things. Name one.
  answers:
    - First Secretary of the Treasury
    - One of the writers of the Federalist Papers
    - Helped establish the First Bank of the United States
    - Aide to General George Washington
    - Member of the Continental Congress

- number: 90
  topic: 1800s
  text: What territory did the United States buy from France in 1803?
  answers:
    - Louisiana Territory
    - Louisiana

- number: 91
  topic: 1800s
  text: Name one war fought by the United States in the 1800s.
  answers:
    - War of 1812
    - Mexican-American War
    - Civil War
    - Spanish-American War

- number: 92
  topic: 1800s
  text: Name the U.S. war between the North and the South.
  answers:
    - The Civil War

- number: 93
  topic: 1800s
  text: The Civil War had many important events. Name one.
  answers:
    - (Battle of) Fort Sumter
    - Emancipation Proclamation
    - (Battle of) Vicksburg
    - (Battle of) Gettysburg
    - Sherman's March
    - (Surrender at) Appomattox
    - (Battle of) Antietam/Sharpsburg
    - Lincoln was assassinated.

- number: 94
  topic: 1800s
  text: Abraham Lincoln is famous for many things. Name one.
  answers:
    - Freed the slaves (Emancipation Proclamation)
    - Saved (or preserved) the Union
    - Led the United States during the Civil War
    - 16th president of the United States
    - Delivered the Gettysburg Address

- number: 95
  topic: 1800s
  text: What did the Emancipation Proclamation do?
  answers:
    - Freed the slaves
    - Freed slaves in the Confederacy
    - Freed slaves in the Confederate states
    - Freed slaves in most Southern states

- number: 96
  topic: 1800s
  text: What U.S. war ended slavery?
  answers:
    - The Civil War

- number: 97
  topic: 1800s
  text: What amendment says all persons born or naturalized in the United States, and subject to the jurisdiction thereof, are U.S. citizens?
  answers:
    - 14th Amendment

- number: 98
  topic: 1800s
  text: When did all men get the right to vote?
  answers:
    - After the Civil War
    - During Reconstruction
    - (With the) 15th Amendment
    - '1870'

- number: 99
  topic: 1800s
  text: Name one leader of the women's rights movement in the 1800s.
  answers:
    - Susan B. Anthony
    - Elizabeth Cady Stanton
    - Sojourner Truth
    - Harriet Tubman
    - Lucretia Mott
    - Lucy Stone

- number: 100
  topic: Recent American History and Other Important Historical Information
  text: Name one war fought by the United States in the 1900s.
  answers:
    - World War I
    - World War II
    - Korean War
    - Vietnam War
    - (Persian) Gulf War

- number: 101
  topic: Recent American History and Other Important Historical Information
  text: Why did the United States enter World War I?
  answers:
    - Because Germany attacked U.S. (civilian) ships
    - To support the Allied Powers (England, France, Italy, and Russia)
    - To oppose the Central Powers (Germany, Austria-Hungary, the Ottoman Empire, and Bulgaria)

- number: 102
  topic: Recent American History and Other Important Historical Information
  text: When did all women get the right to vote?
  answers:
    - '1920'
    - After World War I
    - (With the) 19th Amendment

- number: 103
  topic: Recent American History and Other Important Historical Information
  text: What was the Great Depression?
  answers:
    - Longest economic recession in modern history

- number: 104
  topic: Recent American History and Other Important Historical Information
  text: When did the Great Depression start?
  answers:
    - The Great Crash (1929)
    - Stock market crash of 1929

- number: 105
  topic: Recent American History and Other Important Historical Information
  text: Who was president during the Great Depression and World War II?
  answers:
    - (Franklin) Roosevelt

- number: 106
  topic: Recent American History and Other Important Historical Information
  text: Why did the United States enter World War II?
  answers:
    - (Bombing of) Pearl Harbor
    - Japanese attacked Pearl Harbor
    - To support the Allied Powers (England, France, and Russia)
    - To oppose the Axis Powers (Germany, Italy, and Japan)

- number: 107
  topic: Recent American History and Other Important Historical Information
  text: Dwight Eisenhower is famous for many things. Name one.
  answers:
    - General during World War II
    - President at the end of (during) the Korean War
    - 34th president of the United States
    - Signed the Federal-Aid Highway Act of 1956 (Created the Interstate System)

- number: 108
  topic: Recent American History and Other Important Historical Information
  text: Who was the United States' main rival during the Cold War?
  answers:
    - Soviet Union
    - USSR
    - Russia

- number: 109
  topic: Recent American History and Other Important Historical Information
  text: During the Cold War, what was one main concern of the United States?
  answers:
    - Communism
    - Nuclear war

- number: 110
  topic: Recent American History and Other Important Historical Information
  text: Why did the United States enter the Korean War?
  answers:
    - To stop the spread of communism

- number: 111
  topic: Recent American History and Other Important Historical Information
  text: Why did the United States enter the Vietnam War?
  answers:
    - To stop the spread of communism

- number: 112
  topic: Recent American History and Other Important Historical Information
  text: What did the civil rights movement do?
  answers:
    - Fought to end racial discrimination

- number: 113
  topic: Recent American History and Other Important Historical Information
  text: Martin Luther King, Jr. is famous for many things. Name one.
  answers:
    - Fought for civil rights
    - Worked for equality for all Americans
    - Worked to ensure that people would "not be judged by the color of their skin, but by the content of their character"

- number: 114
  topic: Recent American History and Other Important Historical Information
  text: Why did the United States enter the Persian Gulf War?
  answers:
    - To force the Iraqi military from Kuwait

- number: 115
  topic: Recent American History and Other Important Historical Information
  text: What major event happened on September 11, 2001 in the United States?
  answers:
    - Terrorists attacked the United States
    - Terrorists took over two planes and crashed them into the World Trade Center in New York City
    - Terrorists took over a plane and crashed into the Pentagon in Arlington, Virginia
    - Terrorists took over a plane originally aimed at Washington, D.C., and crashed in a field in Pennsylvania

- number: 116
  topic: Recent American History and Other Important Historical Information
  text: Name one U.S. military conflict after the September 11, 2001 attacks.
  answers:
    - (Global) War on Terror
    - War in Afghanistan
    - War in Iraq

- number: 117
  topic: Recent American History and Other Important Historical Information
  text: Name one American Indian tribe in the United States.
  answers:
    - Apache
    - Blackfeet
    - Cayuga
    - Cherokee
    - Cheyenne
    - Chippewa
    - Choctaw
    - Creek
    - Crow
    - Hopi
    - Huron
    - Inupiat
    - Lakota
    - Mohawk
    - Mohegan
    - Navajo
    - Oneida
    - Onondaga
    - Pueblo
    - Seminole
    - Seneca
    - Shawnee
    - Sioux
    - Teton
    - Tuscarora
  note: For a complete list of tribes, please visit bia.gov.

- number: 118
  topic: Recent American History and Other Important Historical Information
  text: Name one example of an American innovation.
  answers:
    - Light bulb
    - Automobile (cars, internal combustion engine)
    - Skyscrapers
    - Airplane
    - Assembly line
    - Landing on the moon
    - Integrated circuit (IC)

- number: 119
  topic: Symbols
  text: What is the capital of the United States?
  answers:
    - Washington, D.C.

- number: 120
  topic: Symbols
  text: Where is the Statue of Liberty?
  answers:
    - New York (Harbor)
    - Liberty Island
  note: Also acceptable are New Jersey, near New York City, and on the Hudson (River).

- number: 121
  topic: Symbols
  text: Why does the flag have 13 stripes?
  answers:
    - (Because there were) 13 original colonies
    - (Because the stripes) represent the original colonies

- number: 122
  topic: Symbols
  text: Why does the flag have 50 stars?
  answers:
    - (Because there is) one star for each state
    - (Because) each star represents a state
    - (Because there are) 50 states

- number: 123
  topic: Symbols
  text: What is the name of the national anthem?
  answers:
    - The Star-Spangled Banner

- number: 124
  topic: Symbols
  text: The Nation's first motto was "E Pluribus Unum." What does that mean?
  answers:
    - Out of many, one
    - We all become one

- number: 125
  topic: Holidays
  text: What is Independence Day?
  answers:
    - A holiday to celebrate U.S. independence (from Britain)
    - The country's birthday

- number: 126
  topic: Holidays
  text: Name three national U.S. holidays.
  requiredCount: 3
  answers:
    - New Year's Day
    - Martin Luther King, Jr. Day
    - Presidents Day (Washington's Birthday)
    - Memorial Day
    - Juneteenth
    - Independence Day
    - Labor Day
    - Columbus Day
    - Veterans Day
    - Thanksgiving Day
    - Christmas Day

- number: 127
  topic: Holidays
  text: What is Memorial Day?
  answers:
    - A holiday to honor soldiers who died in military service

- number: 128
  topic: Holidays
  text: What is Veterans Day?
  answers:
    - A holiday to honor people in the (U.S.) military
    - A holiday to honor people who have served (in the U.S. military)
