const formatLayer = ({ name, times }) =>
    `      <Layer queryable="1" opaque="0">
        <Name>${name}</Name>
        <Title>${name}</Title>
        <CRS>EPSG:3857</CRS>
        <Dimension name="time" units="ISO8601">${times.join(",")}</Dimension>
        <Style><Name>radar_reflectivity</Name></Style>
      </Layer>`;

/** Returns a WMS 1.3.0 capabilities document for `layers` of { name, times }. */
export const formatCapabilities = (layers) => `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms">
  <Service><Name>WMS</Name></Service>
  <Capability>
    <Layer>
      <Title/>
${layers.map(formatLayer).join("\n")}
    </Layer>
  </Capability>
</WMS_Capabilities>
`;
