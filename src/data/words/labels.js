// What a medicine's name and its dose may be made of, besides the names in medicines.js. Space-separated.

/** Words that complete a medicine's name: "Children's Tylenol", "vitamin D drops". */
export const nameWords = `
  's a b c d e k and with plus in of infant baby child children kids junior toddler six sixplus months years
  oral nasal nose eye ear topical chest skin rectal inhaled chewable soluble dissolvable sugar colour color
  dye free forte extra strength original max mini daily night nighttime daytime blue brown orange purple pink
  white red strawberry cherry grape berry bubblegum flavour flavor flavoured co er xr sr ds hfa reliever
  preventer water sodium chloride potassium magnesium sulfate sulphate acid fumarate hydrochloride hcl
  propionate oxide citrate clavulanate clav polyethylene glycol peg macrogol sucrose dextrose omega dha fish
  cod liver multi herbal homeopathic paediatric pediatric compound compounded mouth bath antibacterial
  moisturising moisturizing
`;

/** Remedies that are a name by themselves. */
export const remedyNames = `
  moisturiser moisturizer vaseline aveeno cerave cetaphil eucerin qv honey sunscreen teetha nelsons boiron
  wellbaby wellkid haliborange optibac gerber mommy bliss frida mustela weleda lansinoh nystan timolol vaccine
  mmr ciprodex otomize sofradex otodex polytrim tobrex vigamox symbicort seretide advair dulcolax pedia lax
  calcough delsym dimetapp nytol otrivine otrivin sterimar xlear little remedies boudreaux butt triple nurse
  harvey woodward
`;

/** Amounts and units. A dose needs one of these, or a number. */
export const doseAmounts = `
  ml millilitre milliliter cc mg milligram mcg ug microgram g gram iu unit oz ounce litre liter lpm tsp
  teaspoon teaspoonful tbsp tablespoon spoon spoonful drop dropper dropperful puff pump spray squirt tablet
  tab pill capsule cap capful sachet packet scoop syringe vial ampoule neb nebule respule suppository gummy
  gummies chew chewable melt lozenge patch dose application dab smear layer fingertip amount injection shot
  inhalation half quarter one two three four five six seven eight nine ten twelve
`;

/** Words that may stand around the amount: "2 drops in each eye". */
export const doseWords = `
  kg fl l percent pea sized size thin small tiny little full whole third a an of in on into to per each both
  every and or with via by x the left right once twice times daily day hour hourly morning night bedtime am pm
  before after food feed meal milk water juice bottle eye ear nostril nose mouth oral orally spacer mask about
  approx usual single prn bd bid tds tid qid od cream gel liquid syrup powder mixed dissolved crushed applied
  few side cheek gums
`;
