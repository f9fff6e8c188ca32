# Named groups of phrases. A pattern or another group refers to one as $name.
# Inflections need no entry of their own: "write" also matches "writes", "wrote" and "written".

# Grammar
not: not, no, never, nobody, none, without, nothing, neither
all: all, every, everyone, each, any, anyone, anybody, whole, entire
must: must, have/has/need/got/supposed to, should, required, requirement, mandatory, obligatory,
  obligated, obliged, obligation, compulsory
self: themselves, themself, ourselves, ourself, itself, yourself, self, selves, theirselves, himself
more: more, many, lot, lots, big, bigger, large, larger, high, higher, greater, most, much
fewer: less, fewer, few, small, smaller, little, lower

# Actions
create:
  create, make, form, build, establish, set up, setup, set, start, found, organize, begin, open,
  founder, creator, creation, put together
write: write, writer, author, draft, pen, compose, coauthor, frame, framer
define:
  define, describe, explain, outline, lay out, list, organize, structure, tell/say/show how/what/about, tell/show us how/what/about, divide,
  spell out, determine, design, shape
protect:
  protect, defend, guard, safeguard, guarantee, secure, preserve, ensure, keep, safe, take care,
  look after, make sure, uphold, save, shield
obey: obey, follow, respect, abide, comply, keep, observe, listen to, subject to, bound by, live by, answer to
support: support, help, aid, assist, back, defend, protect, join, side with, stand with, fight
  with/for/alongside, save, favor
strive: fight, fighter, work, struggle, campaign, advocate, activist, activism, lead, leader, march,
  protest, push, stand, speak, defend, support, help, promote, want, demand, champion, movement, get,
  win, give, try, ask, believe, protect
stop: stop, end, prevent, block, halt, contain, containment, abolish, abolition, eliminate, remove,
  finish, ban, outlaw, get rid, avoid, limit, reduce, against, oppose, resist, combat, defeat, fight,
  cancel, anti, destroy, take away, break down
oppose: against, oppose, stop, end, ban, block, deny, remove, abolish, take away, destroy, cancel
harm: destroy, burn, close down, shut down, steal, stole, rob, ban, ignore, oppose, take away, ruin
attack:
  attack, bomb, hit, strike, crash, destroy, blow/blew up, shoot, sink, torpedo, assault, invade,
  explode, knock down
choose: choose, elect, pick, select, decide, determine, vote
escape: escape, flee, fled, run/get away, run from, avoid, leave
honor:
  honor, honour, remember, remembrance, memory, thank, celebrate, respect, commemorate, recognize,
  tribute, appreciate
liberate: free, freedom, liberate, liberty, release, emancipate

# People and places
people: people, citizen, resident, everyone, population, public, voter, constituent, inhabitant, folks
americans: $people, american, us, we
america: america, us, country, nation, american, homeland
britain: britain, british, england, english, king, uk, united kingdom, crown, brits, redcoats
military:
  military, army, armed forces/services, navy, air force, marines, soldier, troops, national/coast
  guard, service member/man/woman, servicemen, servicewomen, uniform
leaders:
  leader, president, politician, official, senator, congress, judge, ruler, governor, people in
  power, powerful, king
officials:
  official, senator, representative, congressman, congresswoman, congressmen, congress, politician,
  mayor, governor, lawmaker, legislator, leader, president, government, rep, council
foreignCountry:
  france, french, spain, spanish, mexico, mexican, canada, canadian, germany, german, russia,
  russian, china, chinese, japan, japanese, italy, italian, portugal, india, cuba, brazil, australia,
  africa, asia, egypt
oneGroup: rich, wealthy, men, white, animals, dogs, king, companies, some people
relative: wife, husband, son, daughter, brother, family, first lady

# Government
president: president, potus, presidency, chief executive
vicePresident: vice president, vice, vise/wise/voice/bice/nice president
speaker: speaker, speaker house, speaker house representatives, house speaker, speaker in/from house
congress: congress, congressional, congressman, congressmen
legislature: legislature, legislative, lawmaker, law maker
senate: senate, upper house/chamber
house: house, representatives, house representatives, lower house/chamber, reps
judiciary: judicial, judiciary, court, judge, justice, supreme court
supremeCourt: supreme court, court supreme, scotus, supreme
law: law, bill, legislation, statute, rule, act
rights: rights, freedom, liberty
freedom: freedom, free, liberty, freely
independence:
  independence, free, freedom, liberty, liberate, separate, break away/free/from/up/with, split, own
  country/nation, new country/nation, sovereign
religion: religion, religious, faith, worship, pray, prayer, church, god, belief, believe, mosque, temple
equality: equal, same rights/treatment/opportunity/chance, treated same/fairly, fair treatment, are same
tooPowerful:
  powerful, power, strong, stronger, dominate, dominant, dictator, dictatorship, king, tyrant,
  tyranny, take over, control everything/all, all/total/full/much control, abuse, monarchy, boss
selfGovernment: self government/rule/determination/governance, govern/rule/lead/manage/control
  $self, own government, decide for/by $self, government by/for/from people/$self, autonomy
communism: communism, communist, commies, comunismo, marxism, socialism
racism:
  discrimination, discriminate, segregation, racism, racist, jim crow, prejudice, inequality, unfair
  treatment, racial injustice, separation
civilRights: civil/civic/human/equal rights
blackAmericans: black, african american, minority, people color, colored people, race, racial, color, skin
slaves: slave, enslaved, black people, blacks, african americans
speech: speech, speak, talk, say what/anything/whatever/opinion/things, free/freedom/right to say
assembly: assembly, assemble, gather, meet, protest, get/come together, demonstrate, rally, association
bearArms: arms, gun, weapon, firearm, bear/bare/beer arms
runForOffice:
  run for/in/to office/election/president/congress/senate/mayor/governor/representative/position,
  run for federal/public/political/local/government/elected/city/school, run office, run federal
  office, be/become/as candidate, be/get elected, hold office, hold federal/public office, stand for
  office/election, become/be senator/representative/congressman/politician/president

# Documents
constitution: constitution
declaration: declaration independence, independence declaration, declaration
billOfRights: bill rights/writes/rites, rights bill, bill for rights
federalistPapers: federalist, federalist papers, federal papers, publius

# Wars
revolution:
  revolution, revolutionary, revolution/revolutionary war, war independence, war for independence,
  war for american independence, war american independence, independence war
civilWar: civil war, war civil, war between states, civil
warOf1812: 1812, war 1812, 1812 war, war in 1812, war 18 and 12
mexicanWar: mexican, mexico, mexican american war, mexican war
spanishWar: spanish, spain, spanish american war, spanish war
worldWarOne: world war 1/first, first world war, first war, war 1, great war, world war number 1, 1 world war
worldWarTwo: world war 2/second, second world war, second war, war 2, world war number 2, 2 world war
koreanWar: korea, korean, korea/korean war
vietnamWar: vietnam, vietnamese, vietnam war, viet nam
gulfWar: gulf, gulf/golf war, persian gulf/golf/war, desert storm, kuwait

# Historical figures
washington: washington, george washington
jefferson: jefferson, thomas/tom jefferson
madison: madison, james/jim madison
hamilton: hamilton, alexander/alex/alejandro hamilton
franklinRoosevelt: roosevelt, franklin roosevelt, franklin d/delano roosevelt, d/delano roosevelt, fdr, f d r

# States
state:
  alabama, alaska, arizona, arkansas, california, colorado, connecticut, delaware, florida, georgia,
  hawaii, idaho, illinois, indiana, iowa, kansas, kentucky, louisiana, maine, maryland,
  massachusetts, michigan, minnesota, mississippi, missouri, montana, nebraska, nevada, new
  hampshire/jersey/mexico/york, north/south carolina/dakota, ohio, oklahoma, oregon, pennsylvania,
  rhode island, tennessee, texas, utah, vermont, virginia, west virginia, washington, wisconsin,
  wyoming
largeCity:
  los angeles, san francisco/diego/antonio, chicago, houston, dallas, miami, orlando, seattle,
  philadelphia, boston, las vegas, detroit, baltimore, new orleans, portland, atlanta, minneapolis,
  cleveland, cincinnati, pittsburgh, milwaukee, memphis, louisville, charlotte, saint louis, kansas
  city, omaha, newark, buffalo, tampa, jacksonville, tucson, albuquerque, anchorage, birmingham
month: january, february, march, april, in may, june, july, august, september, october, november, december

# Federally recognized tribes and peoples beyond the printed lists
otherTribe: acoma, agua caliente, alabama coushatta, aleut, alutiiq, anishinaabe, arapaho,
  arikara, assiniboine, athabascan, bannock, caddo, cahuilla, catawba, cayuse, chehalis, chemehuevi,
  chickahominy, chickasaw, chitimacha, chumash, cochiti, cocopah, coeur dalene, colville, comanche,
  coquille, coushatta, cowlitz, cree, dakota, delaware, dine, eskimo, flathead, gila river, goshute,
  grand ronde, gros ventre, haida, haudenosaunee, havasupai, hidatsa, ho chunk, hoopa, hualapai,
  hupa, ioway, isleta, jemez, jicarilla, kalispel, karuk, kaw, kickapoo, kiowa, klallam, klamath,
  kootenai, kumeyaay, laguna, lenape, luiseno, lumbee, lummi, maidu, makah, maliseet, mandan,
  maricopa, mashpee, menominee, mescalero, meskwaki, miami tribe/nation, miccosukee, micmac, mikmaq,
  miwok, modoc, mohave, mohican, mojave, monacan, mono, morongo, muckleshoot, munsee, muscogee,
  muskogee, nansemond, narragansett, nez perce, nisqually, nooksack, odawa, oglala, ojibwa, ojibwe,
  omaha, osage, otoe, ottawa, paiute, pamunkey, passamaquoddy, pawnee, pechanga, penobscot, peoria,
  pequot, pima, pomo, ponca, potawatomi, puyallup, quapaw, quechan, quileute, quinault,
  rappahannock, sac and fox, salish, samish, sauk, shinnecock, shoshone, siletz, skokomish,
  snoqualmie, spokane, suquamish, swinomish, taos, tlingit, tohono oodham, tolowa, tonkawa,
  tsimshian, tulalip, tunica, umatilla, umpqua, ute, wampanoag, warm springs, washoe, wichita,
  winnebago, wintun, wiyot, wyandot, wyandotte, yakama, yaqui, yavapai, yokuts, yupik, yurok, zia,
  zuni
