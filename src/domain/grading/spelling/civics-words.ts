/**
 * The words of the official questions and answers, and the names and terms closest to them.
 * Spelling correction never changes these, so "Iran" is not read as a typo for "Iraq".
 */
export const CIVICS_WORDS = `
  abraham act adams addition address administration administrator adopted advises affairs
  afghanistan africa africans age agencies agency agriculture aid aide aimed airplane alabama alaska
  alexander all allegiance allied almanac amendment america american anarchy announced antarctic
  anthem anthony anti antietam apache appointment appoints appomattox approve april arawak arctic
  arizona arkansas arlington arms army arrived articles asia asian assassinated assembly atlanta
  atlantic attacked attacks attorney austin australia austria automobile axis balances bank banner
  based basic battle bear become belong benjamin between biden bill birthday blackfeet boarding
  bombing borders born boston both branch britain british budget bulb bulgaria bunker bush business
  buy cabinet cady california call came campaign canada canadian capital capitalism capitalist
  capitol carolina cars case cayuga celebrate center central change character charge checks cherokee
  cheyenne chicago chief china chinese chippewa choctaw christmas circuit citizen citizenship city
  civic civil civilian clinton closely coast coercive coins cold college colonial colonies colonists
  color colorado columbia columbus combustion commander commerce communism communist community
  compact compromise concern conditions confederacy confederate confederation conflict congress
  congressional congressman connecticut consent constitution constitutional contact content
  continental contract control convention councilman countries country court crash create creek
  crossing crow cuba dakota day decide declaration declare defend defense defines delaware delivered
  democracy democrat democratic departments depression derive describe development dictator didnt
  died diplomat director disagreements discrimination disputes district document dont doubled draft
  driver duty dwight each east easter economic economy edison education eisenhower elect election
  elector electoral elizabeth emancipation empire encampment end energy enforces engine england
  english ensure enter environmental equal equality escape establish europe europeans event everyone
  example execution executive explains expression fair famous fascism father federal federalism
  federalist federation field fight fire flag florida follow force foreign forge form fort fought
  founded founding france franklin free freedom french fund fundamental general george georgia
  german germany get gettysburg give given global goes govern government governor great group guam
  gulf halloween hamilton hampshire happened happiness harbor harriet hawaii health help high
  highest highway hill history holiday homeland honor hoover hopi house human hungary huron idaho
  idea identifies illinois immigrant immigration impeachment important inauguration income
  independence independent india indian indiana individual influence inherent injustice innovation
  institution integrated intelligence interior internal interstate intolerable inuit inupiat
  inventor iowa iran iranian iraq iraqi ireland irish iroquois island israel issue italian italy
  jackson james japan japanese jay jefferson jersey john johnson join judged judges judicial
  judiciary july juneteenth jurisdiction jury justice kansas keep kennedy kentucky king korea korean
  kuwait labor lakota land last law lawyer leader led legislation legislative legislator legislature
  level liberty libraries license life lifetime light limit lincoln line lived living local long
  longer longest louisiana loyal loyalty lucretia lucy luther made madison maine major make male
  management many march mariana market martin maryland mason massachusetts massacre mayflower mayor
  member memorial men mexican mexico michigan military minister minnesota mint mississippi missouri
  modern mohawk mohegan monarchy money monroe montana month moon more morgan most mott motto
  movement nation national native natural naturalize navajo nebraska needed nelson nevada new
  newspaper nixon non north northern not november nuclear oath obama obey ocean office official ohio
  oklahoma old older oldest oneida only onondaga opinion opportunity oppose orders oregon original
  originally other ottoman out outside pacific paper parliament part participate participation
  parties party passage passing pay peace pearl pennsylvania pentagon people persecution persian
  persons petition philadelphia plane pledge pluribus poland police policy political politician
  politics poll poor popular population positions postmaster power powerful practice preamble
  preserved president press prince print problem process proclamation prohibition promise
  proposition protect protection provide public publicly publius pueblo puerto purchase purpose
  pursuit quartering queen race racial reagan reason recession reconstruction register religion
  religious represent representation representative republic republican required reservation
  residence resident resolution resolves responsibility restitution retirement reviews revolution
  revolutionary rhode rica richard rico rights rival river roosevelt rule run russia russian safety
  samoa saratoga saved says schooling seats seattle secretary security selection selective self
  seminole senate senator send seneca separation september serve service set sharpsburg shawnee
  sherman ships shorter show signed signs sioux size skin skyscrapers slavery slaves small social
  socialism socialist sojourner sold soldiers south southern sovereignty soviet spain spangled
  spanish speaker speech spread stamp stanton star start state statue statute stayed stock stone
  stop stripes subject sugar sumter superior support supreme surrender susan sweden system taken tax
  taxation tea tennessee term territory terror terrorists teton texas thanksgiving themselves
  thereof thomas through too took townshend trade transportation treasury treaties trenton tribe
  tried truman trump truth tubman tuscarora understand union united university unum urban use ussr
  usually utah valley vermont veterans veto vetoes vice vicksburg vietnam virgin virginia vote war
  washington watson way west wilson win wisconsin without women woodrow words work world write
  writer written wrote wyoming year york yorktown zoning
`;
