// How parents type. docs/stories.md describes the notation of all the lists in this folder.

/** Written out before any other list is read: "typed = meant". */
export const shorthand = `
  can't/cant/cannot = can not, won't/wont = will not, shan't = will not, ain't/aint/isnt = is not
  dont = do not, doesnt = does not, didnt = did not, wasnt = was not, arent = are not, werent = were not
  hasnt = has not, havent = have not, hadnt = had not, shouldnt = should not, wouldnt = would not
  couldnt = could not, mustnt = must not, neednt = need not, hes = he 's, shes = she 's, its = it 's
  thats = that 's, theres = there 's, whats = what 's, lets = let 's, im = i am, ive = i have
  theyre = they are, theyll = they will, itll = it will, weve = we have, gonna = going to, gotta = got to
  wanna = want to, shld/shud/shd = should, cld = could, wld = would, r = are, u = you, w = with, v = very
  bc/cos/coz/cuz/bcos/becuase/becasue/becuse = because, prob/probs/prolly/probly/prbly = probably
  def/defo/deffo/definately/definitly = definitely, pls/plz = please, thru = through, tho = though
  abt = about, b4/bfore = before, rly = really, okay = ok, enuf/enuff = enough, til/till = until
  tmrw/tmr/tomoz = tomorrow, tonite = tonight, somthing/smth/sth = something, mins/min = minutes
  hrs/hr = hours, wks/wk = weeks, yrs/yr/yo = years, mths/mos = months, avg = average, wt = weight
  dr/drs/doc/docs = doctor, appt/apt = appointment, meds/med = medicine, abx/antibs = antibiotics
  dx/dxd = diagnosis, rx/perscription = prescription, temp/temps = temperature, hosp = hospital, vit = vitamin
  pos = positive, neg = negative, norml = normal, nite = night, ur = your, bday = birthday
  fave/fav = favourite, exzema/excema/ezcema/eczma/exema/eczyma/ecsema/eczama = eczema
  asma/athsma/astma/ashma = asthma, collic/cholic/colick = colic, croop/croupe = croup
  feaver/fevor/fevr = fever, reflucks/refux/relux = reflux, newmonia/neumonia = pneumonia
  diarrhoea/diarhea/diarrea/diahrea/diarhoea/diarreah/diahorrea = diarrhea, alergy/allergey/alergies = allergy
  alergic = allergic, teethin/teeting = teething, virous = virus, lil = little, inf/infec/infxn = infection
  yday = yesterday, recs/recd = recommends, oughta = ought to, obv/obvs/obvi/obviusly = obviously
  oncall = doctor, poss = possible, nxt = next, sposed = supposed, gunna = going to, needa = need to
  shoulda = should have, mustve = must have, mighta = might have, ppl = people, bf = breastfeed
  bfing = breastfeeding, devt = development, dev = development, sx = symptoms, tx = treatment, hx = history
  susp = suspected, wnl = within normal limits, nbd = no big deal, pcm = paracetamol, ibu = ibuprofen
  tonsilitis = tonsillitis, definetly/deffinately = definitely
`;

/** Given names that are also words in the lists. */
export const namesThatAreWords = `
  add, ill, will, may, rash, hope, mark, wheezy, sid, flu, ed, ot, gerd, dose, milia, dex, neo, pica, brady
`;

/** An unlisted word with one of these endings is taken for a condition. */
export const conditionEndings = `
  itis, itus, osis, iasis, aemia, emia, aemic, emic, opathy, plasia, algia, cephaly, cephalus, malacia, openia
  plegia, plegic, praxia, lexia, phagia, rrhea, rrhoea, rrhage, ocele, ectasis, ycardia, otrophy, blastoma
  angioma, atoma, ovirus, avirus, coccus, coccal, opnea, ypnea, opnoea, ypnoea, ospasm, ystonia
`;

/** An unlisted word with one of these endings is taken for a medicine. */
export const medicineEndings = `
  cillin, mycin, micin, cycline, azole, oxacin, profen, tidine, tadine, rizine, isone, asone, olone, onide
  terol, tamol, amine, olol, opril, azepam, azolam, acetam, etron, clovir, mivir, umab, imab, caine, emide
`;

/** Ordinary words that the endings above, or a one-letter slip, would mistake for medical terms. */
export const notMisspellings = `
  academic, academia, bohemia, metamorphosis, osmosis, nostalgia, hiatus, alexia, pandemic, systemic
  conclusion, confusion, admiration, clarity, compulsion, constitution, conversion, depressing, disable
  headline, singular, aspiring, concession, confession, congenial, culturally, digression, durability, endemic
  epidemic, fortified, hypnosis, imparted, indignation, infested, injected, intolerable, mediation, meditation
  rickety, shingle, shutter, sputter, strained, thickened, inflection, pencilling, emeritus, homeopathy
  osteopathy, allegro, detritus, ingestion, phonemic, scammer, slammer, spammer, symbiosis, undefended
  dehydrator, bacteria, rosella, aspirate
`;
