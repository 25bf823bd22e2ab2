// Lays out one PdfContent (functions/src/documents/pdf/content.ts). Every value
// arrives as a JSON string and is placed as text, never evaluated as markup.
#let data = json(bytes(sys.inputs.content))
#let is-framed = data.layout == "certificate"

#let ink = rgb("#0F172A")
#let muted = rgb("#475569")
#let hairline = rgb("#CBD5E1")
#let gold = rgb("#B7851B")
#let cream = rgb("#FFFBEB")
#let green = rgb("#047857")

// A 24-petal rosette around a portico. It is not the State Emblem, whose use
// is restricted by law.
#let seal(size, color: ink, accent: gold) = box(width: size, height: size, {
  let unit = size / 100
  let centered(shape, dy: 0) = place(center + horizon, dy: dy * unit, shape)
  let bar(width, height, dx, dy) = place(
    center + horizon, dx: dx * unit, dy: dy * unit,
    rect(width: width * unit, height: height * unit, fill: color),
  )
  for index in range(4) {
    centered(rotate(index * 15deg, polygon.regular(vertices: 6, size: size, stroke: 1.1 * unit + accent)))
  }
  centered(circle(radius: 39 * unit, stroke: 2.4 * unit + color))
  centered(circle(radius: 34.5 * unit, stroke: 0.8 * unit + color))
  centered(dy: -16, polygon(fill: color, (0pt, 13 * unit), (22 * unit, 0pt), (44 * unit, 13 * unit)))
  for dx in (-14, -4.7, 4.7, 14) { bar(4.2, 19, dx, 2) }
  bar(38, 2.6, 0, 14.5)
  bar(44, 2.6, 0, 18.6)
})

#let frame = {
  let outline(margin, stroke) = place(center + horizon, rect(width: 100% - 2 * margin, height: 100% - 2 * margin, stroke: stroke))
  place(center + horizon, seal(125mm, color: rgb("#F6F7F9"), accent: rgb("#FBF7EC")))
  outline(9mm, 2.6pt + ink)
  outline(11mm, (paint: gold, thickness: 2.2pt, dash: (0.7pt, 1.5pt)))
  outline(12.6mm, 0.6pt + ink)
  for (x, dx) in ((left, 8mm), (right, -8mm)) {
    for (y, dy) in ((top, 8mm), (bottom, -8mm)) {
      place(x + y, dx: dx, dy: dy, square(size: 6mm, fill: ink, inset: 0pt,
        place(center + horizon, rotate(45deg, square(size: 2.4mm, fill: gold)))))
    }
  }
}

#set document(title: data.title + " " + data.number.value, author: data.authority)
#set text(
  font: ("", " Devanagari", " Tamil", " Bengali", " Gujarati", " Gurmukhi", " Kannada", " Malayalam", " Oriya", " Telugu", " Ol Chiki", " Meetei Mayek")
    .map(script => "Noto Sans" + script) + ("Noto Naskh Arabic",),
  fallback: false, lang: data.language, size: 10.5pt, fill: ink,
  top-edge: 0.8em, bottom-edge: -0.2em, hyphenate: false,
)
#set par(leading: 0.62em, spacing: 1em)
#set page(
  paper: "a4",
  margin: (x: 22mm, top: 20mm, bottom: 26mm),
  background: if is-framed { frame } else {
    place(top, rect(width: 100%, height: 5mm, fill: ink))
    place(top, dy: 5mm, rect(width: 100%, height: 1.2mm, fill: gold))
  },
  foreground: if data.watermark != none {
    rotate(-35deg, text(64pt, weight: 600, fill: rgb("#B91C1C30"), data.watermark))
  },
  footer-descent: 15%,
  footer: context {
    set text(7.5pt, fill: muted)
    let page-count = counter(page).final().first()
    align(center, {
      data.url
      if page-count > 1 { h(2em) + counter(page).display("1 / 1", both: true) }
    })
  },
)

// A word that is wider than its container breaks between grapheme clusters.
#let wrapped(value) = layout(container => {
  show regex("\S{12,}"): word => context {
    if measure(word).width > container.width { word.text.clusters().map(box).join() } else { word }
  }
  value
})
#let caption(value) = text(8.5pt, fill: muted, value)
#let fact(row) = caption(row.label) + linebreak() + text(weight: 600, row.value)
#let issuer = (data.department, data.office).filter(name => name != none).join("  ·  ")

#if is-framed {
  set align(center)
  seal(21mm)
  block(above: 3mm, text(17pt, weight: 600, data.authority))
  block(above: 2.4mm, text(11pt, fill: muted, issuer))
  block(above: 6mm, grid(
    columns: (1fr, auto, 1fr), align: horizon, column-gutter: 4mm,
    line(length: 100%, stroke: 0.7pt + gold),
    block(fill: ink, inset: (x: 9mm, y: 3.4mm), radius: 1mm,
      heading(outlined: false, text(18pt, weight: 600, fill: white, data.title))),
    line(length: 100%, stroke: 0.7pt + gold),
  ))
} else {
  grid(
    columns: (auto, 1fr), column-gutter: 5mm, align: horizon,
    seal(19mm),
    text(15pt, weight: 600, data.authority) + linebreak() + text(fill: muted, issuer),
  )
  block(above: 5mm, line(length: 100%, stroke: 0.6pt + hairline))
  block(above: 7mm, heading(outlined: false, text(20pt, weight: 600, data.title)))
}

#block(above: 6mm, below: 7mm, grid(
  columns: (1fr,) + (auto,) * data.dates.len(), column-gutter: 10mm,
  fact(data.number), ..data.dates.map(row => align(right, fact(row))),
))

#for paragraph in data.paragraphs {
  set par(leading: 0.75em)
  block(below: 5.5mm, text(11.5pt, wrapped(paragraph)))
}

#if data.callout != none {
  block(above: 5mm, width: 100%, fill: cream, stroke: (left: 2.5pt + gold), inset: 4.5mm, {
    caption(data.callout.label)
    block(above: 2.5mm, text(if data.callout.isCode { 20pt } else { 11.5pt }, weight: 600, wrapped(data.callout.value)))
    if data.callout.note != none { block(above: 3mm, text(9.5pt, data.callout.note)) }
  })
}

#if data.rows.len() > 0 {
  block(above: 6mm, table(
    columns: (38%, 62%), inset: (x: 3.5mm, y: 2.5mm),
    stroke: if is-framed { 0.5pt + hairline } else { (x: none, y: 0.5pt + hairline) },
    ..data.rows.map(row => (text(fill: muted, wrapped(row.label)), text(weight: 600, wrapped(row.value)))).flatten(),
  ))
}

#v(5mm)
#if is-framed { v(1fr) } else { v(4mm) }

#block(breakable: false, {
  grid(
    columns: (auto, 1fr), column-gutter: 7mm, align: bottom,
    image(bytes(data.qrSvg), format: "svg", width: 48mm, alt: data.verificationNote),
    {
      if data.signature != none {
        align(right, box(stroke: 0.8pt + green, radius: 1.5mm, inset: 3.5mm, fill: white, grid(
          columns: 2, column-gutter: 3mm, align: left + horizon,
          circle(radius: 4mm, fill: green, inset: 0pt, place(center + horizon, curve(
            stroke: (paint: white, thickness: 1.6pt, cap: "round", join: "round"),
            curve.move((0mm, 1.6mm)), curve.line((1.3mm, 2.9mm)), curve.line((3.8mm, 0mm)),
          ))),
          {
            text(8.5pt, fill: green, weight: 600, data.signature.heading)
            linebreak()
            text(weight: 600, data.signature.signer)
            for detail in data.signature.details { linebreak() + caption(detail) }
          },
        )))
      }
      block(above: 5mm, caption(data.verificationNote))
    },
  )
})
