# USCIS, Civics Questions and Answers (2008 version), rev. 08/21. Public domain.
# Keep the official wording unchanged. Parentheses mark optional words.

- number: 1
  topic: Principles of American Democracy
  text: What is the supreme law of the land?
  answers:
    - the Constitution

- number: 2
  topic: Principles of American Democracy
  text: What does the Constitution do?
  answers:
    - sets up the government
    - defines the government
    - protects basic rights of Americans

- number: 3
  topic: Principles of American Democracy
  text: The idea of self-government is in the first three words of the Constitution. What are these words?
  answers:
    - We the People

- number: 4
  topic: Principles of American Democracy
  text: What is an amendment?
  answers:
    - a change (to the Constitution)
    - an addition (to the Constitution)

- number: 5
  topic: Principles of American Democracy
  text: What do we call the first ten amendments to the Constitution?
  answers:
    - the Bill of Rights

- number: 6
  topic: Principles of American Democracy
  text: What is one right or freedom from the First Amendment?
  answers:
    - speech
    - religion
    - assembly
    - press
    - petition the government

- number: 7
  topic: Principles of American Democracy
  text: How many amendments does the Constitution have?
  answers:
    - twenty-seven (27)

- number: 8
  topic: Principles of American Democracy
  text: What did the Declaration of Independence do?
  answers:
    - announced our independence (from Great Britain)
    - declared our independence (from Great Britain)
    - said that the United States is free (from Great Britain)

- number: 9
  topic: Principles of American Democracy
  text: What are two rights in the Declaration of Independence?
  requiredCount: 2
  answers:
    - life
    - liberty
    - pursuit of happiness

- number: 10
  topic: Principles of American Democracy
  text: What is freedom of religion?
  answers:
    - You can practice any religion, or not practice a religion.

- number: 11
  topic: Principles of American Democracy
  text: What is the economic system in the United States?
  answers:
    - capitalist economy
    - market economy

- number: 12
  topic: Principles of American Democracy
  text: What is the "rule of law"?
  answers:
    - Everyone must follow the law.
    - Leaders must obey the law.
    - Government must obey the law.
    - No one is above the law.

- number: 13
  topic: System of Government
  text: Name one branch or part of the government.
  answers:
    - Congress
    - legislative
    - President
    - executive
    - the courts
    - judicial

- number: 14
  topic: System of Government
  text: What stops one branch of government from becoming too powerful?
  answers:
    - checks and balances
    - separation of powers

- number: 15
  topic: System of Government
  text: Who is in charge of the executive branch?
  answers:
    - the President

- number: 16
  topic: System of Government
  text: Who makes federal laws?
  answers:
    - Congress
    - Senate and House (of Representatives)
    - (U.S. or national) legislature

- number: 17
  topic: System of Government
  text: What are the two parts of the U.S. Congress?
  answers:
    - the Senate and House (of Representatives)

- number: 18
  topic: System of Government
  text: How many U.S. Senators are there?
  answers:
    - one hundred (100)

- number: 19
  topic: System of Government
  text: We elect a U.S. Senator for how many years?
  answers:
    - six (6)

- number: 20
  topic: System of Government
  text: Who is one of your state's U.S. Senators now?
  dynamicKind: senator
  note: District of Columbia residents and residents of U.S. territories should answer that D.C. (or the territory where the applicant lives) has no U.S. Senators.

- number: 21
  topic: System of Government
  text: The House of Representatives has how many voting members?
  answers:
    - four hundred thirty-five (435)

- number: 22
  topic: System of Government
  text: We elect a U.S. Representative for how many years?
  answers:
    - two (2)

- number: 23
  topic: System of Government
  text: Name your U.S. Representative.
  dynamicKind: representative
  note: Residents of territories with nonvoting Delegates or Resident Commissioners may provide the name of that Delegate or Commissioner. Also acceptable is any statement that the territory has no (voting) Representatives in Congress.

- number: 24
  topic: System of Government
  text: Who does a U.S. Senator represent?
  answers:
    - all people of the state

- number: 25
  topic: System of Government
  text: Why do some states have more Representatives than other states?
  answers:
    - (because of) the state's population
    - (because) they have more people
    - (because) some states have more people

- number: 26
  topic: System of Government
  text: We elect a President for how many years?
  answers:
    - four (4)

- number: 27
  topic: System of Government
  text: In what month do we vote for President?
  answers:
    - November

- number: 28
  topic: System of Government
  text: What is the name of the President of the United States now?
  dynamicKind: president

- number: 29
  topic: System of Government
  text: What is the name of the Vice President of the United States now?
  dynamicKind: vicePresident

- number: 30
  topic: System of Government
  text: If the President can no longer serve, who becomes President?
  answers:
    - the Vice President

- number: 31
  topic: System of Government
  text: If both the President and the Vice President can no longer serve, who becomes President?
  answers:
    - the Speaker of the House

- number: 32
  topic: System of Government
  text: Who is the Commander in Chief of the military?
  answers:
    - the President

- number: 33
  topic: System of Government
  text: Who signs bills to become laws?
  answers:
    - the President

- number: 34
  topic: System of Government
  text: Who vetoes bills?
  answers:
    - the President

- number: 35
  topic: System of Government
  text: What does the President's Cabinet do?
  answers:
    - advises the President

- number: 36
  topic: System of Government
  text: What are two Cabinet-level positions?
  requiredCount: 2
  answers:
    - Secretary of Agriculture
    - Secretary of Commerce
    - Secretary of Defense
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
    - Attorney General
    - Vice President

- number: 37
  topic: System of Government
  text: What does the judicial branch do?
  answers:
    - reviews laws
    - explains laws
    - resolves disputes (disagreements)
    - decides if a law goes against the Constitution

- number: 38
  topic: System of Government
  text: What is the highest court in the United States?
  answers:
    - the Supreme Court

- number: 39
  topic: System of Government
  text: How many justices are on the Supreme Court?
  answers:
    - nine (9)

- number: 40
  topic: System of Government
  text: Who is the Chief Justice of the United States now?
  dynamicKind: chiefJustice

- number: 41
  topic: System of Government
  text: Under our Constitution, some powers belong to the federal government. What is one power of the federal government?
  answers:
    - to print money
    - to declare war
    - to create an army
    - to make treaties

- number: 42
  topic: System of Government
  text: Under our Constitution, some powers belong to the states. What is one power of the states?
  answers:
    - provide schooling and education
    - provide protection (police)
    - provide safety (fire departments)
    - give a driver's license
    - approve zoning and land use

- number: 43
  topic: System of Government
  text: Who is the Governor of your state now?
  dynamicKind: governor
  note: District of Columbia residents should answer that D.C. does not have a Governor.

- number: 44
  topic: System of Government
  text: What is the capital of your state?
  dynamicKind: capital
  note: District of Columbia residents should answer that D.C. is not a state and does not have a capital. Residents of U.S. territories should name the capital of the territory.

- number: 45
  topic: System of Government
  text: What are the two major political parties in the United States?
  answers:
    - Democratic and Republican

- number: 46
  topic: System of Government
  text: What is the political party of the President now?
  dynamicKind: presidentParty

- number: 47
  topic: System of Government
  text: What is the name of the Speaker of the House of Representatives now?
  dynamicKind: speaker

- number: 48
  topic: Rights and Responsibilities
  text: There are four amendments to the Constitution about who can vote. Describe one of them.
  answers:
    - Citizens eighteen (18) and older (can vote).
    - You don't have to pay (a poll tax) to vote.
    - Any citizen can vote. (Women and men can vote.)
    - A male citizen of any race (can vote).

- number: 49
  topic: Rights and Responsibilities
  text: What is one responsibility that is only for United States citizens?
  answers:
    - serve on a jury
    - vote in a federal election

- number: 50
  topic: Rights and Responsibilities
  text: Name one right only for United States citizens.
  answers:
    - vote in a federal election
    - run for federal office

- number: 51
  topic: Rights and Responsibilities
  text: What are two rights of everyone living in the United States?
  requiredCount: 2
  answers:
    - freedom of expression
    - freedom of speech
    - freedom of assembly
    - freedom to petition the government
    - freedom of religion
    - the right to bear arms

- number: 52
  topic: Rights and Responsibilities
  text: What do we show loyalty to when we say the Pledge of Allegiance?
  answers:
    - the United States
    - the flag

- number: 53
  topic: Rights and Responsibilities
  text: What is one promise you make when you become a United States citizen?
  answers:
    - give up loyalty to other countries
    - defend the Constitution and laws of the United States
    - obey the laws of the United States
    - serve in the U.S. military (if needed)
    - serve (do important work for) the nation (if needed)
    - be loyal to the United States

- number: 54
  topic: Rights and Responsibilities
  text: How old do citizens have to be to vote for President?
  answers:
    - eighteen (18) and older

- number: 55
  topic: Rights and Responsibilities
  text: What are two ways that Americans can participate in their democracy?
  requiredCount: 2
  answers:
    - vote
    - join a political party
    - help with a campaign
    - join a civic group
    - join a community group
    - give an elected official your opinion on an issue
    - call Senators and Representatives
    - publicly support or oppose an issue or policy
    - run for office
    - write to a newspaper

- number: 56
  topic: Rights and Responsibilities
  text: When is the last day you can send in federal income tax forms?
  answers:
    - April 15

- number: 57
  topic: Rights and Responsibilities
  text: When must all men register for the Selective Service?
  answers:
    - at age eighteen (18)
    - between eighteen (18) and twenty-six (26)

- number: 58
  topic: Colonial Period and Independence
  text: What is one reason colonists came to America?
  answers:
    - freedom
    - political liberty
    - religious freedom
    - economic opportunity
    - practice their religion
    - escape persecution

- number: 59
  topic: Colonial Period and Independence
  text: Who lived in America before the Europeans arrived?
  answers:
    - American Indians
    - Native Americans

- number: 60
  topic: Colonial Period and Independence
  text: What group of people was taken to America and sold as slaves?
  answers:
    - Africans
    - people from Africa

- number: 61
  topic: Colonial Period and Independence
  text: Why did the colonists fight the British?
  answers:
    - because of high taxes (taxation without representation)
    - because the British army stayed in their houses (boarding, quartering)
    - because they didn't have self-government

- number: 62
  topic: Colonial Period and Independence
  text: Who wrote the Declaration of Independence?
  answers:
    - (Thomas) Jefferson

- number: 63
  topic: Colonial Period and Independence
  text: When was the Declaration of Independence adopted?
  answers:
    - July 4, 1776

- number: 64
  topic: Colonial Period and Independence
  text: There were 13 original states. Name three.
  requiredCount: 3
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

- number: 65
  topic: Colonial Period and Independence
  text: What happened at the Constitutional Convention?
  answers:
    - The Constitution was written.
    - The Founding Fathers wrote the Constitution.

- number: 66
  topic: Colonial Period and Independence
  text: When was the Constitution written?
  answers:
    - '1787'

- number: 67
  topic: Colonial Period and Independence
  text: The Federalist Papers supported the passage of the U.S. Constitution. Name one of the writers.
  answers:
    - (James) Madison
    - (Alexander) Hamilton
    - (John) Jay
    - Publius

- number: 68
  topic: Colonial Period and Independence
  text: What is one thing Benjamin Franklin is famous for?
  answers:
    - U.S. diplomat
    - oldest member of the Constitutional Convention
    - first Postmaster General of the United States
    - writer of "Poor Richard's Almanac"
    - started the first free libraries

- number: 69
  topic: Colonial Period and Independence
  text: Who is the "Father of Our Country"?
  answers:
    - (George) Washington

- number: 70
  topic: Colonial Period and Independence
  text: Who was the first President?
  answers:
    - (George) Washington

- number: 71
  topic: 1800s
  text: What territory did the United States buy from France in 1803?
  answers:
    - the Louisiana Territory
    - Louisiana

- number: 72
  topic: 1800s
  text: Name one war fought by the United States in the 1800s.
  answers:
    - War of 1812
    - Mexican-American War
    - Civil War
    - Spanish-American War

- number: 73
  topic: 1800s
  text: Name the U.S. war between the North and the South.
  answers:
    - the Civil War
    - the War between the States

- number: 74
  topic: 1800s
  text: Name one problem that led to the Civil War.
  answers:
    - slavery
    - economic reasons
    - states' rights

- number: 75
  topic: 1800s
  text: What was one important thing that Abraham Lincoln did?
  answers:
    - freed the slaves (Emancipation Proclamation)
    - saved (or preserved) the Union
    - led the United States during the Civil War

- number: 76
  topic: 1800s
  text: What did the Emancipation Proclamation do?
  answers:
    - freed the slaves
    - freed slaves in the Confederacy
    - freed slaves in the Confederate states
    - freed slaves in most Southern states

- number: 77
  topic: 1800s
  text: What did Susan B. Anthony do?
  answers:
    - fought for women's rights
    - fought for civil rights

- number: 78
  topic: Recent American History and Other Important Historical Information
  text: Name one war fought by the United States in the 1900s.
  answers:
    - World War I
    - World War II
    - Korean War
    - Vietnam War
    - (Persian) Gulf War

- number: 79
  topic: Recent American History and Other Important Historical Information
  text: Who was President during World War I?
  answers:
    - (Woodrow) Wilson

- number: 80
  topic: Recent American History and Other Important Historical Information
  text: Who was President during the Great Depression and World War II?
  answers:
    - (Franklin) Roosevelt

- number: 81
  topic: Recent American History and Other Important Historical Information
  text: Who did the United States fight in World War II?
  answers:
    - Japan, Germany, and Italy

- number: 82
  topic: Recent American History and Other Important Historical Information
  text: Before he was President, Eisenhower was a general. What war was he in?
  answers:
    - World War II

- number: 83
  topic: Recent American History and Other Important Historical Information
  text: During the Cold War, what was the main concern of the United States?
  answers:
    - Communism

- number: 84
  topic: Recent American History and Other Important Historical Information
  text: What movement tried to end racial discrimination?
  answers:
    - civil rights (movement)

- number: 85
  topic: Recent American History and Other Important Historical Information
  text: What did Martin Luther King, Jr. do?
  answers:
    - fought for civil rights
    - worked for equality for all Americans

- number: 86
  topic: Recent American History and Other Important Historical Information
  text: What major event happened on September 11, 2001, in the United States?
  answers:
    - Terrorists attacked the United States.

- number: 87
  topic: Recent American History and Other Important Historical Information
  text: Name one American Indian tribe in the United States.
  answers:
    - Cherokee
    - Navajo
    - Sioux
    - Chippewa
    - Choctaw
    - Pueblo
    - Apache
    - Iroquois
    - Creek
    - Blackfeet
    - Seminole
    - Cheyenne
    - Arawak
    - Shawnee
    - Mohegan
    - Huron
    - Oneida
    - Lakota
    - Crow
    - Teton
    - Hopi
    - Inuit
  note: USCIS Officers will be supplied with a list of federally recognized American Indian tribes.

- number: 88
  topic: Geography
  text: Name one of the two longest rivers in the United States.
  answers:
    - Missouri (River)
    - Mississippi (River)

- number: 89
  topic: Geography
  text: What ocean is on the West Coast of the United States?
  answers:
    - Pacific (Ocean)

- number: 90
  topic: Geography
  text: What ocean is on the East Coast of the United States?
  answers:
    - Atlantic (Ocean)

- number: 91
  topic: Geography
  text: Name one U.S. territory.
  answers:
    - Puerto Rico
    - U.S. Virgin Islands
    - American Samoa
    - Northern Mariana Islands
    - Guam

- number: 92
  topic: Geography
  text: Name one state that borders Canada.
  answers:
    - Maine
    - New Hampshire
    - Vermont
    - New York
    - Pennsylvania
    - Ohio
    - Michigan
    - Minnesota
    - North Dakota
    - Montana
    - Idaho
    - Washington
    - Alaska

- number: 93
  topic: Geography
  text: Name one state that borders Mexico.
  answers:
    - California
    - Arizona
    - New Mexico
    - Texas

- number: 94
  topic: Geography
  text: What is the capital of the United States?
  answers:
    - Washington, D.C.

- number: 95
  topic: Geography
  text: Where is the Statue of Liberty?
  answers:
    - New York (Harbor)
    - Liberty Island
  note: Also acceptable are New Jersey, near New York City, and on the Hudson (River).

- number: 96
  topic: Symbols
  text: Why does the flag have 13 stripes?
  answers:
    - because there were 13 original colonies
    - because the stripes represent the original colonies

- number: 97
  topic: Symbols
  text: Why does the flag have 50 stars?
  answers:
    - because there is one star for each state
    - because each star represents a state
    - because there are 50 states

- number: 98
  topic: Symbols
  text: What is the name of the national anthem?
  answers:
    - The Star-Spangled Banner

- number: 99
  topic: Holidays
  text: When do we celebrate Independence Day?
  answers:
    - July 4

- number: 100
  topic: Holidays
  text: Name two national U.S. holidays.
  requiredCount: 2
  answers:
    - New Year's Day
    - Martin Luther King, Jr. Day
    - Presidents' Day
    - Memorial Day
    - Juneteenth
    - Independence Day
    - Labor Day
    - Columbus Day
    - Veterans Day
    - Thanksgiving
    - Christmas
