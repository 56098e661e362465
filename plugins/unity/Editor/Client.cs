using System;
using System.Net.Http;
using System.Text;
using System.Text.RegularExpressions;
using System.Threading.Tasks;
using UnityEngine;

namespace Basswood
{
    /// <summary>An error whose message is written for the user.</summary>
    class PluginException : Exception
    {
        public PluginException(string message) : base(message) { }
    }

    /// <summary>The revision API.</summary>
    class Client
    {
        const int PayloadSchema = 1;
        static readonly Regex KeyPattern = new Regex(@"^(https?://[^\s#]+/revisions)#([0-9a-f]{64})$");
        static readonly HttpClient Http = new HttpClient { Timeout = TimeSpan.FromMinutes(5) };

        readonly string url;
        readonly string secret;

        public Client(string key)
        {
            var match = KeyPattern.Match(key.Trim());
            if (!match.Success)
                throw new PluginException("That is not a whole Basswood key. Copy one from Plugins in the scene menu.");
            url = match.Groups[1].Value;
            secret = match.Groups[2].Value;
        }

        public async Task<RevisionSummary[]> ListRevisions() =>
            (await SendRequest<RevisionList>(new HttpRequestMessage(HttpMethod.Get, url))).revisions;

        public Task<PullPayload> GetRevision(int number) =>
            SendRequest<PullPayload>(new HttpRequestMessage(HttpMethod.Get, $"{url}/{number}"));

        public Task<PushReport> PostRevision(PushedObject[] objects)
        {
            var json = JsonUtility.ToJson(new PushPayload { schema = PayloadSchema, host = "Unity", objects = objects });
            var content = new StringContent(json, Encoding.UTF8, "application/json");
            return SendRequest<PushReport>(new HttpRequestMessage(HttpMethod.Post, url) { Content = content });
        }

        async Task<TResponse> SendRequest<TResponse>(HttpRequestMessage request) where TResponse : Response
        {
            request.Headers.Add("Authorization", "Bearer " + secret);
            try
            {
                using (request)
                using (var response = await Http.SendAsync(request))
                    return await ParseResponse<TResponse>(response);
            }
            catch (Exception error) when (error is HttpRequestException || error is TaskCanceledException)
            {
                throw new PluginException("Could not reach the Basswood server. Check your connection.");
            }
        }

        static async Task<TResponse> ParseResponse<TResponse>(HttpResponseMessage response) where TResponse : Response
        {
            if (response.Content.Headers.ContentType?.MediaType != "application/json")
                throw new PluginException($"The server answered with status {(int)response.StatusCode}.");
            var body = JsonUtility.FromJson<TResponse>(await response.Content.ReadAsStringAsync());
            if (!response.IsSuccessStatusCode) throw new PluginException(body.message);
            if (body.schema != PayloadSchema)
                throw new PluginException("This plugin does not match the server. Download it again from the app.");
            return body;
        }
    }
}
