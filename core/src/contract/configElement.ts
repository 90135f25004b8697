/** The server writes the config as JSON into this element of the web app's page. */
export const CONFIG_ELEMENT_ID = 'roadside-config'
