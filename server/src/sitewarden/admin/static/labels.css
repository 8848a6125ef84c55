/* A4 stock with 3 columns and 7 rows, such as Avery L7160. */
@page {
  size: A4;
  margin: 0;
}

.sheet {
  display: grid;
  grid-auto-rows: 38.1mm;
  grid-template-columns: repeat(3, 63.5mm);
  column-gap: 2.5mm;
  width: 210mm;
  padding: 15.15mm 7.25mm 0;
  background: #ffffff;
  color: #000000;
}

.sheet + .sheet {
  break-before: page;
}

.label {
  display: flex;
  align-items: center;
  margin: 0;
  padding: 1mm 2mm 1mm 1mm;
  overflow: hidden;
}

.label img {
  flex: none;
  width: 32mm;
  height: 32mm;
}

.label figcaption {
  display: grid;
  gap: 1mm;
  font-size: 8.5pt;
  line-height: 1.2;
  overflow-wrap: anywhere;
}

.label figcaption > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.label strong {
  font-size: 12pt;
  font-weight: 700;
}

.label small {
  font-size: 6.5pt;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

@media screen {
  .sheets {
    display: grid;
    justify-content: safe center;
    gap: 20px;
    overflow-x: auto;
  }

  .sheet {
    height: 297mm;
    border-radius: 4px;
  }

  .label {
    border-radius: 2mm;
    outline: 1px dashed #d6d3d1;
    outline-offset: -1px;
  }
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    min-height: 0;
    background: none;
  }

  .sidebar,
  .page > :not(.sheets) {
    display: none;
  }

  .shell,
  .page {
    display: block;
    padding: 0;
  }
}
