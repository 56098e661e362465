"""Sends one HTTP request, on IronPython or CPython."""

import platform

TIMEOUT_SECONDS = 300


def send_with_dotnet(url, secret, body):
    # type: (str, str, str | None) -> tuple[int, str]
    import clr

    clr.AddReference("System.Net.Http")
    from System import TimeSpan
    from System.Net.Http import HttpClient, StringContent
    from System.Text import Encoding

    client = HttpClient()
    try:
        client.Timeout = TimeSpan(0, 0, TIMEOUT_SECONDS)
        client.DefaultRequestHeaders.Add("Authorization", "Bearer " + secret)
        if body is None:
            response = client.GetAsync(url).Result
        else:
            response = client.PostAsync(url, StringContent(body, Encoding.UTF8, "application/json")).Result
        return int(response.StatusCode), response.Content.ReadAsStringAsync().Result
    finally:
        client.Dispose()


def send_with_urllib(url, secret, body):
    # type: (str, str, str | None) -> tuple[int, str]
    from urllib.error import HTTPError
    from urllib.request import Request, urlopen

    request = Request(url, body and body.encode("utf-8"), {"Content-Type": "application/json"})
    request.add_unredirected_header("Authorization", "Bearer " + secret)
    try:
        with urlopen(request, timeout=TIMEOUT_SECONDS) as response:
            return response.status, response.read().decode("utf-8")
    except HTTPError as error:
        return error.code, error.read().decode("utf-8")


# Sends GET when body is None, and otherwise POST. IronPython's own TLS fails on .NET 8.
send_request = send_with_dotnet if platform.python_implementation() == "IronPython" else send_with_urllib
