// The built-in synonym groups, in American and British English. Each line is one group.

const GROUPS_BY_SUBJECT = {
  'Arches, walls and staging': `
    arch, arbor, arbour, archway, moon gate, moongate
    backdrop, background, back drop, photo wall
    flower wall, floral wall, rose wall
    hedge wall, greenery wall, boxwood wall, living wall, grass wall
    shimmer wall, sequin wall
    chiara, sailboard, sail board, arched panel
    champagne wall, prosecco wall
    step and repeat, media wall, press wall
    chuppah, huppah, wedding canopy
    mandap, mandapam, wedding canopy
    gazebo, pergola, pavilion
    tent, marquee, canopy
    tipi, teepee, tepee
    trellis, lattice
    screen, divider, partition
    stage, dais, platform, staging
    plinth, pedestal, column, pillar
    lectern, podium, rostrum
    pipe and drape, backdrop stand, backdrop frame
    crossbar, cross bar, drape support
    base plate, baseplate, foot plate
    sandbag, sand bag, ballast, weight
    truss, rigging, gantry
    stanchion, rope barrier, barrier post
    dance floor, dancefloor
    hoop, ring
    easel, sign stand`,
  'Fabric and linen': `
    drape, curtain, backdrop fabric, drapery, draping
    tablecloth, table cloth, table linen, table cover
    napkin, serviette
    runner, table scarf
    overlay, table topper
    table skirt, skirting
    swag, valance, pelmet
    tieback, tie back, holdback
    sash, chair bow, chair tie
    chair cover, slipcover
    chiffon, voile, sheer, organza
    tulle, netting
    cheesecloth, gauze, muslin
    burlap, hessian, jute
    velvet, velour
    satin, sateen, charmeuse
    spandex, lycra, stretch
    sequin, sequined, sparkly, glitter
    rug, carpet, kilim
    aisle runner, aisle carpet
    cushion, pillow
    blanket, throw`,
  'Lights and candles': `
    fairy lights, string lights, twinkle lights, pea lights
    festoon, string lights, bistro lights, cafe lights, market lights
    uplight, up light, uplighter, up lighter, uplighting, par can, wash light
    spotlight, spot light, pin spot, pinspot
    chandelier, pendant, hanging light
    lantern, hurricane lamp, storm lamp
    lampshade, lamp shade, light shade
    edison bulb, filament bulb
    neon, LED sign, light up sign
    marquee letters, light up letters, illuminated letters
    mirror ball, disco ball, glitter ball, mirrorball
    gobo, monogram light
    starcloth, star cloth, starlit backdrop
    candelabra, candelabrum, candle tree
    candlestick, candle holder, candleholder, taper holder
    tealight, tea light, t light, votive
    taper, dinner candle
    pillar candle, church candle
    flameless, LED candle, battery candle
    extension cord, extension lead, power cable
    power strip, multi socket, power board
    fog machine, smoke machine, hazer`,
  Tabletop: `
    vase, vessel, urn
    bud vase, posy vase, stem vase
    hurricane, cylinder vase, storm glass
    compote, footed bowl, pedestal bowl
    fishbowl, fish bowl, bubble bowl
    centerpiece, centrepiece, table arrangement, table centre
    charger, underplate, service plate, show plate
    dinnerware, crockery, china, dishes
    flatware, cutlery, silverware
    goblet, chalice, wine glass
    glassware, stemware
    flute, champagne glass, coupe
    tumbler, highball, hiball
    pitcher, jug, carafe
    platter, tray, salver
    cake stand, cake plate, cake pedestal
    cloche, bell jar, glass dome
    mason jar, jam jar, kilner jar
    ice bucket, wine cooler, champagne bucket
    drink dispenser, beverage dispenser
    placemat, place mat, table mat
    napkin ring, serviette ring, napkin holder
    wood slice, log slice, tree slice`,
  Furniture: `
    sofa, couch, settee, loveseat, love seat
    chair, seat, seating
    chiavari, tiffany chair, camelot chair
    crossback, cross back, x back, vineyard chair
    ghost chair, acrylic chair, clear chair
    throne, king chair, queen chair
    armchair, arm chair, accent chair, lounge chair
    ottoman, pouf, pouffe, footstool
    bench, pew
    barstool, bar stool, high stool
    chaise, daybed, fainting couch
    cocktail table, poseur table, highboy, high top
    farm table, harvest table, rustic table
    banquet table, trestle table, folding table
    head table, top table, sweetheart table
    side table, end table, accent table
    bar cart, drinks trolley, drink cart
    cart, trolley, barrow
    sideboard, credenza, dresser, hutch
    shelving, bookcase, bookshelf, etagere
    patio heater, outdoor heater`,
  'Flowers and greenery': `
    flower, floral, bloom, blossom
    greenery, foliage, leaves
    garland, swag, vine
    bouquet, posy, nosegay
    wreath, floral hoop, flower ring
    faux, artificial, fake, imitation
    silk flower, faux flower, artificial flower, fake flower
    dried, preserved
    pampas, plume
    baby’s breath, gypsophila, gyp
    boxwood, buxus
    planter, plant pot, flowerpot, flower pot
    floral foam, oasis
    cactus, cacti, succulent
    artificial grass, turf, astroturf`,
  'Signs and props': `
    sign, signage, signboard, placard
    chalkboard, blackboard, chalk board
    seating chart, table plan, seating plan
    place card, name card, escort card
    table number, table marker
    card box, post box, wishing well
    guest book, guestbook
    photo booth, photobooth, selfie station
    picture frame, photo frame
    bunting, pennant, flag banner
    balloon arch, balloon garland
    streamer, fringe, tassel
    ornament, bauble
    parasol, umbrella, sunshade
    birdcage, bird cage
    crate, wooden box, apple box
    barrel, cask, keg
    trunk, chest, suitcase
    basket, hamper
    candy, sweets
    donut, doughnut
    favor, favour, bonbonniere
    trash can, rubbish bin, garbage can, dustbin
    zip tie, cable tie`,
  'Colours, materials and styles': `
    gold, golden, gilt, gilded
    silver, chrome
    rose gold, copper
    ivory, cream, off white, ecru
    blush, pale pink, dusty pink, dusky pink
    burgundy, maroon, claret, merlot
    terracotta, terra cotta, rust, burnt orange
    navy, dark blue, midnight blue
    teal, turquoise, aqua
    lilac, lavender, mauve
    gray, grey
    color, colour
    clear, transparent, see through
    acrylic, perspex, lucite, plexiglass
    wood, wooden, timber
    rattan, wicker, cane
    aluminum, aluminium
    ceramic, porcelain, stoneware
    round, circular, circle
    rectangle, rectangular, oblong
    hexagon, hexagonal, hex
    mirror, mirrored
    bead, beaded
    stripe, striped
    boho, bohemian
    vintage, antique, retro
    rustic, farmhouse
    christmas, xmas, festive
    fall, autumn
    kids, children, child
    ft, foot, feet
    in, inch
    m, metre, meter
    cm, centimetre, centimeter`,
}

export const BUILT_IN_SUBJECTS = Object.entries(GROUPS_BY_SUBJECT).map(([name, lines]) => ({
  name,
  groups: lines
    .trim()
    .split('\n')
    .map((line) => line.trim().split(', ')),
}))

export const BUILT_IN_GROUPS = BUILT_IN_SUBJECTS.flatMap((subject) => subject.groups)
